:host {
  display: grid;
}
/* Plans are drawn for white paper, so the plan and its pins look the same in both themes. */
.plan {
  position: relative;
  width: min(100cqw, 100cqh * var(--ratio));
  aspect-ratio: var(--ratio);
  background: #fff;
}
.placing {
  cursor: crosshair;
}
/* A tap beside another room's pin places the chosen room. Rooms are then chosen from the list. */
.placing .pin[aria-pressed='false'] {
  pointer-events: none;
}
img {
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;
}
.pin {
  --plate: var(--console);
  position: absolute;
  inset-inline-start: calc(var(--x) * 100%);
  display: grid;
  place-items: center;
  width: var(--target);
  height: var(--target);
  translate: -50% -50%;
  scale: calc(1 / var(--zoom, 1));
}
.pin::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid #fff;
  background: var(--plate);
  rotate: 45deg;
}
.pin span {
  position: absolute;
  bottom: 34px;
  inset-inline-start: 50%;
  max-width: 140px;
  padding: 2px 6px;
  border-radius: 2px;
  background: var(--plate);
  color: #fff;
  font-size: 13px;
  font-weight: 600;
  line-height: 18px;
  translate: calc(var(--x) * -100%);
}
.pin .below {
  top: 34px;
  bottom: auto;
}
.pin.live::before {
  background: var(--tally);
}
.pin[aria-pressed='true'] {
  --plate: var(--accent-on-light);
  z-index: 1;
}
.pin[aria-pressed='true']::before {
  outline: 4px solid var(--plate);
}
