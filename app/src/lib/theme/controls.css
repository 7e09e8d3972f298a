/* Plain buttons are for the agenda's first frame and the rows of long lists; see docs/app.md. */
ion-button,
.plain-button,
.chip {
  display: inline-flex;
  justify-content: center;
  min-inline-size: var(--target);
  min-block-size: var(--target);
  border-radius: var(--radius);
  color: var(--ink);
  font-weight: 600;
  line-height: 1.2;
  text-decoration: none;
  cursor: pointer;
}
.plain-button,
.chip {
  align-items: center;
  gap: var(--s2);
}
.plain-button {
  padding-block: var(--s2);
  padding-inline: var(--s4);
  border: 1px solid var(--edge);
  text-align: center;
}
.plain-button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}
.plain-button.quiet {
  padding-inline: var(--s3);
  border-color: transparent;
  color: var(--accent);
}
.plain-button.small {
  padding-inline: var(--s3);
  font-size: 0.875rem;
}
.plain-button.icon {
  padding: 0;
  border: 0;
}
:is(ion-button, .plain-button).icon {
  flex: none;
  font-size: calc(0.5rem + 10px);
}
.plain-button.block,
ion-button[expand] {
  inline-size: 100%;
  min-block-size: 48px;
}
:is(.plain-button, .chip):disabled {
  opacity: 0.45;
  cursor: default;
}
:is(.plain-button, .chip, a.row, button.row, ion-toggle.row, ion-checkbox.row):active:not(:disabled) {
  box-shadow: inset 0 0 0 100vmax var(--pressed);
}
@media (hover: hover) {
  :is(.plain-button, .chip, a.row, button.row):hover:not(:disabled, :active) {
    box-shadow: inset 0 0 0 100vmax rgb(128 140 160 / 0.09);
  }
}

:where(input:not([type='range'], [type='file']), select, textarea) {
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
  padding-inline-end: var(--s6);
  background-image: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 12'%3E%3Cpath d='m2 4 4 4 4-4' fill='none' stroke='%237d8796' stroke-width='1.8'/%3E%3C/svg%3E");
  background-position: calc(50% + (50% - 10px) * var(--forward)) center;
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
:is(input, select, textarea)[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
/* A date and a time have to fit a phone's width with large text. */
input[type='datetime-local'] {
  font-size: min(1rem, 6.4vw);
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
  padding-inline-end: 28px;
}
.chip:is([aria-pressed='true'], [aria-checked='true'], .on) {
  border-color: var(--ink);
  background-color: var(--ink);
  color: var(--ground);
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
form:has(.docked) :is(input, select, textarea, ion-checkbox) {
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
