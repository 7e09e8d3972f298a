/* Ionic's buttons, switches, checkboxes and radios, which look the same in its iOS and Material modes. */
ion-button {
  --padding-inline: var(--s4);
  --padding-block: var(--s2);
  --padding-start: var(--padding-inline);
  --padding-end: var(--padding-inline);
  --padding-top: var(--padding-block);
  --padding-bottom: var(--padding-block);
  --background: var(--accent);
  --background-activated: currentColor;
  --background-activated-opacity: 0.16;
  --background-hover: currentColor;
  --background-hover-opacity: 0.06;
  --background-focused-opacity: 0;
  --border-color: transparent;
  --border-radius: var(--radius);
  --border-style: solid;
  --border-width: 1px;
  --box-shadow: none;
  margin: 0;
  color: var(--on-accent);
  font-family: var(--sans);
  font-size: 1rem;
  letter-spacing: 0;
  text-transform: none;
  touch-action: manipulation;
}
ion-button::part(native) {
  block-size: auto;
  /* Ionic would take these from a toolbar around the button. */
  border-color: var(--border-color);
  background: var(--background);
  color: inherit;
  line-height: inherit;
}
ion-button::part(native):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
ion-button:where([fill='outline']) {
  --background: transparent;
  --border-color: var(--edge);
  color: var(--ink);
}
ion-button:where([fill='clear']) {
  --padding-inline: var(--s3);
  --background: transparent;
  color: var(--accent);
}
ion-button:where([size='small']) {
  --padding-inline: var(--s3);
  font-size: 0.875rem;
}
ion-button:where(.icon) {
  --padding-inline: 0;
  --padding-block: 0;
  --border-width: 0;
  color: var(--ink);
}
ion-button.icon::part(native):focus-visible {
  outline-offset: -2px;
}
ion-button.icon.pressed {
  color: var(--accent);
}
ion-button.live {
  --background: var(--tally);
  color: #fff;
}
ion-button.danger {
  color: var(--danger);
}
ion-button.danger[fill='outline'] {
  --border-color: currentColor;
}
ion-button > [slot='start'] {
  margin-inline-end: var(--s2);
}
ion-button[disabled],
fieldset:disabled ion-button {
  opacity: 0.45;
  /* A tap on it must not reach the row beneath. */
  pointer-events: auto;
}
ion-button.busy::part(native)::before {
  content: '';
  flex: none;
  box-sizing: border-box;
  inline-size: 1em;
  block-size: 1em;
  margin-inline: -0.75em -0.25em;
  border: 2px solid;
  border-inline-end-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}
@media (prefers-reduced-motion: reduce) {
  ion-button.busy::part(native)::before {
    animation: none;
  }
}
span[appRow]:has(> ion-button) {
  display: inline-flex;
  flex: none;
}

:where(ion-radio-group) {
  display: block;
}
ion-checkbox,
ion-radio,
ion-toggle {
  z-index: auto;
  display: flex;
  align-items: center;
  min-block-size: var(--target);
}
ion-checkbox,
ion-radio {
  box-sizing: border-box;
  padding-block: calc(0.5rem - 8px);
}
/* Ionic adds a switch's padding to its size. */
ion-toggle.row {
  inline-size: auto;
  min-block-size: 36px;
}
:is(ion-checkbox, ion-radio, ion-toggle):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
:is(ion-checkbox, ion-toggle).row:focus-visible {
  outline-offset: -2px;
}
:is(ion-checkbox, ion-radio, ion-toggle)::part(label) {
  flex: 1;
  min-inline-size: 0;
  overflow: visible;
  overflow-wrap: anywhere;
  white-space: normal;
}
:is(ion-checkbox, ion-radio)::part(label) {
  margin-inline: var(--s3) 0;
}

ion-checkbox {
  --size: 24px;
  --border-color: var(--edge);
  --border-color-checked: var(--accent);
  --border-radius: var(--radius);
  --border-width: 2px;
  --checkbox-background: var(--ground);
  --checkbox-background-checked: var(--accent);
  --checkmark-color: var(--on-accent);
  --checkmark-width: 3;
}
ion-checkbox[aria-invalid='true'] {
  --border-color: var(--danger);
}

ion-radio {
  --color: var(--edge);
  --color-checked: var(--accent);
}
ion-radio::part(container) {
  inline-size: 24px;
  block-size: 24px;
  margin: 0;
  border: 2px solid var(--edge);
  border-radius: 50%;
}
ion-radio[aria-checked='true']::part(container) {
  border-color: var(--accent);
}
ion-radio::part(mark) {
  inline-size: 12px;
  block-size: 12px;
  border: 0;
  border-radius: 50%;
  background: var(--accent);
  transform: scale(0);
}
ion-radio[aria-checked='true']::part(mark) {
  transform: none;
}
ion-radio[aria-disabled='true']::part(label) {
  opacity: 1;
}
/* A radio whose label shows that it is chosen, such as a star or a chip. */
ion-radio.unmarked::part(container) {
  display: none;
}
ion-radio.unmarked::part(label) {
  margin: 0;
  text-align: center;
}

ion-toggle {
  --border-radius: var(--radius);
  --track-background: var(--ground);
  --track-background-checked: var(--accent);
  --handle-background: var(--edge);
  --handle-background-checked: var(--on-accent);
  --handle-border-radius: 2px;
  --handle-box-shadow: none;
  --handle-width: 18px;
  --handle-height: 18px;
  --handle-spacing: 5px;
}
ion-toggle::part(track) {
  /* The handle slides inside a box as wide as the track, which would make the page scroll sideways. */
  overflow: clip;
  inline-size: 48px;
  block-size: 28px;
  outline: 2px solid var(--edge);
  outline-offset: -2px;
}
ion-toggle[aria-checked='true']::part(track) {
  outline-color: var(--accent);
}

/* Forced colours remove backgrounds, which would hide these marks. */
@media (forced-colors: active) {
  ion-radio::part(mark),
  ion-toggle::part(handle) {
    background: CanvasText;
    forced-color-adjust: none;
  }
  ion-checkbox {
    --checkmark-color: CanvasText;
  }
}
