.btn,
.icon-btn,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--s2);
  min-width: var(--target);
  min-height: var(--target);
  border-radius: var(--radius);
  color: var(--ink);
  font-weight: 600;
  line-height: 1.2;
  text-decoration: none;
  cursor: pointer;
}
.btn {
  padding: var(--s2) var(--s4);
  border: 1px solid var(--edge);
  text-align: center;
}
.btn.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}
.btn.live {
  border-color: transparent;
  background: var(--tally);
  color: #fff;
}
.btn.danger {
  border-color: currentColor;
  color: var(--danger);
}
.btn.quiet {
  padding-inline: var(--s3);
  border-color: transparent;
}
.btn.quiet:not(.danger) {
  color: var(--accent);
}
.btn.small {
  padding-inline: var(--s3);
  font-size: 0.875rem;
}
.btn.block {
  width: 100%;
  min-height: 48px;
}
.btn:focus-visible {
  outline-offset: 2px;
}
.icon-btn {
  flex: none;
  font-size: calc(0.5rem + 10px);
}
.icon-btn[aria-pressed='true'] {
  color: var(--accent);
}
:is(.btn, .icon-btn, .chip):disabled {
  opacity: 0.45;
  cursor: default;
}
:is(.btn, .icon-btn, .chip, a.row, button.row, label.row):active:not(:disabled) {
  box-shadow: inset 0 0 0 100vmax var(--pressed);
}
@media (hover: hover) {
  :is(.btn, .icon-btn, .chip, a.row, button.row):hover:not(:disabled, :active) {
    box-shadow: inset 0 0 0 100vmax rgb(128 140 160 / 0.09);
  }
}
.btn[aria-busy='true']::before {
  content: '';
  width: 1em;
  height: 1em;
  box-sizing: border-box;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

:where(input:not([type='checkbox'], [type='radio'], [type='range'], [type='file']), select, textarea) {
  width: 100%;
  min-width: 0;
  min-height: var(--target);
  margin: 0;
  padding: 10px var(--s3);
  border: 1px solid var(--rule);
  border-bottom-color: var(--edge);
  border-radius: var(--radius);
  background-color: var(--sunken);
  color: var(--ink);
  font: inherit;
  line-height: 1.35;
  text-overflow: ellipsis;
  appearance: none;
}
:where(select) {
  padding-right: var(--s6);
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 12'%3E%3Cpath d='m2 4 4 4 4-4' fill='none' stroke='%237d8796' stroke-width='1.8'/%3E%3C/svg%3E");
  background-position: right 10px center;
  background-repeat: no-repeat;
  background-size: 12px;
}
textarea {
  display: block;
  resize: vertical;
}
::placeholder {
  color: var(--muted);
  opacity: 1;
}
:is(input, select, textarea):disabled {
  opacity: 0.6;
}
[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
/* A date and a time have to fit a phone's width with large text. */
input[type='datetime-local'] {
  font-size: min(1rem, 6.4vw);
}
input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  outline-offset: 2px;
  cursor: pointer;
}
/* With forced colours the browser's own marks stay, since those drawn here would vanish. */
@media not (forced-colors: active) {
  input:is([type='checkbox'], [type='radio']) {
    border: 2px solid var(--edge);
    border-radius: var(--radius);
    background: var(--ground);
    appearance: none;
  }
  input:is([type='checkbox'], [type='radio']):checked {
    border-color: var(--accent);
    background: var(--accent);
  }
  input[type='radio'] {
    border-radius: 50%;
  }
  input[type='radio']:checked {
    box-shadow: inset 0 0 0 4px var(--ground);
  }
  input[type='checkbox']::before {
    content: '';
    display: block;
    width: 20px;
    height: 20px;
  }
  input[type='checkbox']:checked::before {
    background: var(--on-accent);
  }
  input[type='checkbox']:not(.switch)::before {
    clip-path: polygon(10% 54%, 20% 44%, 39% 63%, 80% 21%, 90% 31%, 39% 83%);
  }
  input[type='checkbox'].switch {
    width: 48px;
    height: 28px;
    padding: 2px;
  }
  .switch::before {
    border-radius: 2px;
    background: var(--edge);
    scale: 0.8;
    transition: 0.12s;
  }
  .switch:checked::before {
    scale: 1;
    translate: 20px;
  }
}
.check {
  display: flex;
  align-items: center;
  gap: var(--s3);
  min-height: var(--target);
  padding-block: calc(0.5rem - 8px);
  cursor: pointer;
}

.field {
  display: flex;
  flex-direction: column;
  min-width: 0;
}
.field > :is(label, legend) {
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}
.field-notes {
  display: flex;
  justify-content: space-between;
  gap: var(--s3);
  color: var(--muted);
  font-size: var(--text-meta);
}
.field-notes > :not(:empty) {
  margin-top: var(--s1);
}
.field-notes .mono {
  flex: none;
}
@container (max-width: 17rem) {
  .field-notes {
    flex-direction: column;
    gap: 0;
  }
}

.chips {
  display: flex;
  gap: 6px;
  padding: var(--s2) var(--s4);
  overflow-x: auto;
  scrollbar-width: none;
}
.chip {
  flex: none;
  width: auto;
  padding-inline: var(--s3);
  border: 1px solid var(--rule);
  background-color: var(--ground);
  font-size: 0.875rem;
  white-space: nowrap;
}
select.chip {
  max-width: 11rem;
  padding-right: 28px;
}
.chip:is([aria-pressed='true'], [aria-checked='true'], .on) {
  border-color: var(--ink);
  background-color: var(--ink);
  color: var(--ground);
}

/* A field around a checkbox. */
.field.tick {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
}
.field.tick > input {
  order: -1;
}
.field.tick > label {
  margin: 0;
  padding: var(--s3);
  font-size: 1rem;
  cursor: pointer;
}
.field.tick > .field-notes {
  grid-column: 1 / -1;
}

/* A long form's button, which stays in view. */
.docked {
  position: sticky;
  bottom: 0;
  z-index: 3;
  padding-block: var(--s2);
  border-top: 1px solid var(--rule);
  background: var(--ground);
}
/* In a sheet it reaches under the home bar, or rows would scroll by beneath it. */
.sheet-body:has(.docked) {
  padding-bottom: 0;
}
.sheet-body .docked {
  padding-bottom: calc(var(--s2) + var(--ion-safe-area-bottom, 0px));
}
/* Two versions of a field need more room than a bar has. */
.docked.undocked {
  position: static;
}
/* A field that is scrolled to stops clear of the bar, with its error. */
form:has(.docked) :is(input, select, textarea) {
  scroll-margin-bottom: 2.5rem;
}
:is(.page-body, .sheet-body):has(.docked) {
  scroll-padding-bottom: calc(3rem + 2 * var(--s4) + var(--ion-safe-area-bottom, 0px));
}
.pad .docked {
  margin: 0 calc(-1 * var(--s4)) calc(-1 * var(--s4));
  padding-inline: var(--s4);
}

/* The main button of a form that takes something away. */
app-submit[danger] {
  --accent: var(--danger);
  --on-accent: var(--ground);
}
