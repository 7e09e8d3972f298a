app-page {
  padding-inline: var(--safe-start) var(--safe-end);
  /* With large text or an open keyboard the header scrolls away, rather than leave the body no room. */
  overflow-y: auto;
  background: var(--ground);
  container-type: inline-size;
}
app-page.wide {
  --column: 100%;
}
.column {
  width: 100%;
  max-width: var(--column);
  margin-inline: auto;
}
/* These rules also hold before Ionic's code has loaded, so that nothing moves when it arrives. */
app-page .page-header {
  display: block;
  inline-size: auto;
  margin-inline: calc(-1 * var(--safe-start)) calc(-1 * var(--safe-end));
  padding-block-start: var(--ion-safe-area-top, 0);
  padding-inline: var(--safe-start) var(--safe-end);
}
:is(.page-header, .sheet-header) :is(.page-bar, .sheet-bar) {
  --background: none;
  --color: var(--ink);
  --min-height: 56px;
  --padding-top: var(--s1);
  --padding-bottom: var(--s1);
  --padding-start: var(--s4);
  --padding-end: var(--s2);
  padding: 0;
}
.page-header ion-toolbar.page-bar:not(:defined) {
  display: flex;
  align-items: center;
  min-block-size: var(--min-height);
  padding-block: var(--s1);
  padding-inline: var(--s4) var(--s2);
}
/* The title starts at the edge and may take two lines, on iOS too. */
ion-title {
  position: static;
  flex: 1;
  min-inline-size: 0;
  padding: 0;
  font: inherit;
  letter-spacing: normal;
  text-align: start;
}
ion-title > :not(.truncate) {
  white-space: normal;
}
ion-buttons {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--s1);
  margin-inline: var(--s1) 0;
}
/* Ionic makes a toolbar's buttons smaller than a thumb. */
:is(.page-bar, .sheet-bar) ion-buttons ion-button {
  min-block-size: var(--target);
  margin: 0;
  font-weight: 600;
}
/* In a toolbar, Ionic fills a button with the toolbar's text colour. */
ion-buttons ion-button[fill='solid'] {
  --ion-toolbar-color: var(--accent);
  --ion-toolbar-background: var(--on-accent);
}
ion-back-button {
  --color: var(--ink);
  --border-radius: var(--radius);
  --icon-font-size: calc(0.75rem + 12px);
  --icon-margin-start: 0;
  --icon-margin-end: 0;
  --min-width: var(--target);
  --min-height: var(--target);
  --padding-start: 0;
  --padding-end: 0;
  display: block;
  flex: none;
  inline-size: var(--target);
  block-size: var(--target);
  min-inline-size: 0;
  min-block-size: 0;
  margin-inline: calc(-1 * var(--s3)) var(--s1);
}
:is(ion-back-button, ion-segment-button)::part(native):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
.page-logo {
  width: auto;
  max-width: min(96px, 22cqw);
  height: auto;
  max-height: 36px;
  margin-inline-end: var(--s3);
  border-radius: var(--radius);
  object-fit: contain;
}
.page-titles h1 {
  font-size: var(--text-title);
}
.page-titles h1.long {
  font-size: 1rem;
}
.page-titles .label {
  color: var(--accent);
}
ion-content {
  --background: none;
  position: relative;
  display: block;
  flex: 1;
  min-block-size: 0;
}
ion-content.fixed {
  min-block-size: min(14rem, 60%);
}
app-page ion-refresher {
  z-index: 4;
}
.page-body {
  position: absolute;
  inset: 0;
  overflow: hidden auto;
  overscroll-behavior-y: contain;
  scroll-padding-block: 48px 80px;
}
.page-body > .column {
  min-height: 100%;
}
.fixed > .page-body {
  overscroll-behavior-y: auto;
  overflow: hidden;
}
.fixed > .page-body > .column {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
}
.page-footer:not(:has([footer])) {
  display: none;
}
.page-footer {
  display: block;
  padding: var(--s2) var(--s4);
  border-top: 1px solid var(--rule);
}
app-segments {
  display: block;
  min-inline-size: 0;
}
ion-segment {
  display: flex;
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--rule);
  scrollbar-width: none;
}
ion-segment-button {
  --color: var(--muted);
  --color-hover: var(--ink);
  --color-checked: var(--ink);
  --indicator-color: var(--accent);
  --indicator-height: 3px;
  --padding-start: var(--s3);
  --padding-end: var(--s3);
  flex: 1 0 auto;
  min-inline-size: var(--target);
  max-inline-size: none;
  min-block-size: var(--target);
  font: 600 0.9375rem / 1.4 var(--sans);
  letter-spacing: normal;
  text-transform: none;
}
/* A tap lands on the element that has the role, as it does for a screen reader's touch. */
ion-segment-button::part(native) {
  pointer-events: auto;
}
ion-segment-button > span {
  display: flex;
  align-items: center;
  gap: 6px;
  pointer-events: none;
}
ion-segment-button:not(:defined) {
  display: grid;
  place-items: center;
  padding-inline: var(--padding-start);
  color: var(--muted);
}
ion-segment-button.selected:not(:defined) {
  box-shadow: inset 0 -3px var(--accent);
  color: var(--ink);
}
.skeleton {
  min-block-size: 72px;
}
ion-skeleton-text {
  --background-rgb: 128, 140, 160;
  --border-radius: 0;
  display: block;
  block-size: 14px;
  margin: 0;
  background-color: var(--pressed);
}
ion-skeleton-text.picture {
  flex: none;
  inline-size: 44px;
  block-size: 44px;
}
.offline-banner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--s2);
  padding: 6px var(--s4);
  background: #ffbe45;
  color: #14181f;
  font-size: min(var(--text-meta), 5.4vw);
  font-weight: 600;
}

/* Large text on a phone: ornaments give way to words. */
@container (max-width: 17rem) {
  .if-roomy {
    display: none;
  }
  .page-titles :is(h1, h1.long) {
    font-size: min(1rem, 8cqw);
  }
  .page-titles .label {
    font-family: var(--sans);
    letter-spacing: 0;
    text-transform: none;
  }
  .strip {
    position: static;
  }
}

/* The web camera fills the window, and knows nothing of system bars. */
pwa-camera-modal-instance {
  box-sizing: border-box;
  border: solid #000;
  border-width: var(--ion-safe-area-top, 0) var(--ion-safe-area-right, 0) var(--ion-safe-area-bottom, 0)
    var(--ion-safe-area-left, 0);
  text-align: center;
  text-wrap: balance;
}

/* Ionic sets its own inset to 0 inside a sheet, which must still stay under the status bar. */
ion-app {
  --status-bar: var(--ion-safe-area-top, 0px);
}
ion-modal.sheet {
  --width: min(100%, 560px);
  --height: auto;
  --border-radius: 10px 10px 0 0;
  --backdrop-opacity: 0.55;
  --box-shadow: 0 0 0 1px var(--rule), 0 -4px 32px rgb(0 0 0 / 0.3);
  align-items: flex-end;
}
ion-modal.sheet > .ion-page {
  position: relative;
  max-height: calc(100dvh - var(--status-bar) - 32px);
  contain: content;
}
.sheet-header {
  border-block-end: 1px solid var(--rule);
}
.sheet-bar h2 {
  margin-block: 6px;
  font-size: calc(1rem + 2px);
}
/* A sheet is as high as its content, up to the window's height. */
app-sheet ion-content {
  display: flex;
  flex: 0 1 auto;
  flex-direction: column;
  block-size: auto;
  contain: none;
}
app-sheet ion-content::part(scroll) {
  position: relative;
  display: flex;
  flex-direction: column;
  padding: 0;
}
.sheet-body {
  min-height: 0;
  padding-bottom: var(--ion-safe-area-bottom, 0);
  overflow-y: auto;
  container-type: inline-size;
}

ion-toast {
  --background: #262e3a;
  --color: var(--on-console);
  --button-color: #fff;
  --border-radius: var(--radius);
  --box-shadow: 0 0 0 1px #667183, 0 4px 20px rgb(0 0 0 / 0.35);
  --max-width: 520px;
  margin-top: -60px;
  font-size: 0.9375rem;
}
ion-toast.error {
  --background: #a51724;
  color: #fff;
}
/* A toast may lie over a form's button, which must still take the tap. */
ion-toast::part(wrapper),
ion-toast::part(container) {
  pointer-events: none;
}
ion-toast::part(button) {
  pointer-events: auto;
  font-weight: 700;
  text-decoration: underline;
  text-transform: none;
}
/* One look in both of Ionic's modes. The class outweighs Ionic's own scoped rules. */
ion-alert.question {
  --backdrop-opacity: 0.55;
  --width: calc(100% - var(--s6));
  --max-width: 24rem;
  --ion-background-color-step-100: var(--pressed);
}
ion-alert.question .alert-wrapper {
  overflow-y: auto;
  gap: var(--s3);
  padding: var(--s5) var(--s4) 0;
  border: 1px solid var(--rule);
  border-radius: var(--radius);
}
ion-alert.question :is(.alert-head, .alert-title, .alert-message, .alert-button-group, .alert-button) {
  margin: 0;
  padding: 0;
  text-align: start;
}
ion-alert.question .alert-title {
  font-size: calc(1rem + 2px);
  font-weight: 700;
}
ion-alert.question .alert-message {
  flex: none;
  max-height: none;
  color: var(--muted);
  font-size: 1rem;
  white-space: pre-line;
}
ion-alert.question .alert-button-group {
  position: sticky;
  bottom: 0;
  gap: var(--s2);
  padding-block: var(--s2) var(--s4);
  background: var(--background);
}
ion-alert.question .alert-button {
  flex: 1 1 auto;
  min-width: 6rem;
  height: auto;
  min-height: var(--target);
  padding: var(--s2) var(--s3);
  border: 0;
  border-radius: var(--radius);
  box-shadow: inset 0 0 0 1px;
  color: var(--accent);
  font: 600 1rem / 1.2 var(--sans);
  text-align: center;
  text-transform: none;
}
ion-alert.question .alert-button:focus-visible {
  outline: 2px solid;
  outline-offset: 2px;
}
ion-alert.question .alert-button-inner {
  display: block;
  height: auto;
  min-height: 0;
}
ion-alert.question .alert-button-role-cancel {
  box-shadow: inset 0 0 0 1px var(--edge);
  color: var(--ink);
}
ion-alert.question .alert-button-role-destructive {
  color: var(--danger);
}

@media (min-width: 900px) {
  /* The tabs lie beside the screen here, and no longer under it. */
  app-page {
    --safe-start: 0px;
    padding-bottom: var(--ion-safe-area-bottom, 0);
  }
  app-page:not(.wide) {
    background: var(--margin);
  }
  app-page:not(.wide) :is(.page-toolbar, .page-footer, .page-body > .column) {
    background: var(--ground);
    box-shadow:
      -1px 0 var(--rule),
      1px 0 var(--rule);
  }
  app-page.in-side-menu ion-back-button {
    display: none;
  }
  app-page.wide .page-header ion-segment-button {
    --padding-start: var(--s5);
    --padding-end: var(--s5);
    flex-grow: 0;
  }
  .page-header .page-bar {
    --min-height: 64px;
  }
  ion-modal.sheet {
    --border-radius: 10px;
    align-items: center;
  }
  ion-toast {
    margin-top: 0;
  }
}
