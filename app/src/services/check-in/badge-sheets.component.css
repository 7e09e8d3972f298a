/* Paper is white in both themes. A badge's parts are measured in `--unit`, a hundredth of its width. */
:host {
  display: block;
  width: var(--page-width);
  color: #000;
}
.sheet {
  display: grid;
  grid-template-columns: repeat(var(--columns), var(--width));
  grid-template-rows: repeat(var(--rows), var(--height));
  place-content: center;
  /* A little short of the page, so that rounding never adds an empty one. */
  height: calc(var(--page-height) - 0.3mm);
  overflow: hidden;
  background: #fff;
}
.sheet + .sheet {
  break-before: page;
}
.face {
  --unit: calc(var(--width) / 100);
  display: grid;
  grid-template:
    'forum forum' calc(8 * var(--unit))
    'who code' minmax(0, 1fr)
    'groups groups' calc(7 * var(--unit)) / minmax(0, 1fr) calc(31 * var(--unit));
  gap: calc(1.5 * var(--unit));
  padding: calc(5 * var(--unit));
  overflow: hidden;
  line-height: 1.2;
}
.face.upright {
  grid-template:
    'forum' calc(13 * var(--unit))
    'who' minmax(0, 1fr)
    'code' calc(42 * var(--unit))
    'groups' calc(12 * var(--unit)) / minmax(0, 1fr);
  /* The top stays free for the lanyard's hole. */
  padding: calc(11 * var(--unit)) calc(7 * var(--unit)) calc(7 * var(--unit));
  text-align: center;
}
.cut .face {
  outline: 0.1mm dashed #999;
  outline-offset: -0.05mm;
}
.fits {
  display: flex;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  overflow: hidden;
  font-size: calc(var(--size) * var(--fit, 1) * var(--unit));
}
/* Margins centre the text. Centring by the box would hide an overflow at the top from the measuring. */
.fits > :first-child {
  margin-top: auto;
}
.fits > :last-child {
  margin-bottom: auto;
}
.forum {
  grid-area: forum;
  display: flex;
  gap: calc(3 * var(--unit));
  padding-bottom: calc(1.5 * var(--unit));
  border-bottom: 0.5mm solid var(--accent-on-light);
  text-align: start;
}
.forum img {
  max-width: 40%;
  height: 100%;
  object-fit: contain;
}
.forum .fits {
  --size: 3.6;
  flex: 1;
  font-weight: 700;
}
.upright .forum .fits {
  --size: 4.4;
}
.who {
  --size: 8;
  grid-area: who;
}
.upright .who {
  --size: 11.5;
}
.name {
  font-weight: 800;
  line-height: 1.25;
}
.organisation {
  padding-top: 0.3em;
  font-size: max(0.5em, min(0.8em, 3 * var(--unit)));
}
.blank {
  padding-top: 1.5em;
  border-bottom: 0.2mm solid #000;
}
.hint {
  color: #555;
  font-size: 0.3em;
}
svg {
  grid-area: code;
  width: 100%;
  height: 100%;
}
.groups {
  grid-area: groups;
  display: flex;
}
.groups .fits {
  --size: 4;
  flex: 1;
  padding-inline: var(--unit);
  font-weight: 700;
  text-align: center;
}
.upright .groups .fits {
  --size: 6.5;
}
