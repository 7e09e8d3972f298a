app-page {
  --safe-left: var(--ion-safe-area-left, 0px);
  --safe-right: var(--ion-safe-area-right, 0px);
  padding-inline: var(--safe-left) var(--safe-right);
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
.page-header {
  margin-inline: calc(-1 * var(--safe-left)) calc(-1 * var(--safe-right));
  padding: var(--ion-safe-area-top, 0) var(--safe-right) 0 var(--safe-left);
}
.page-bar {
  display: flex;
  align-items: center;
  gap: var(--s1);
  min-height: 56px;
  padding: var(--s1) var(--s2) var(--s1) var(--s4);
}
.page-bar > [actions] {
  flex: none;
}
.page-back {
  margin-left: calc(-1 * var(--s3));
}
.page-logo {
  width: auto;
  max-width: min(96px, 22cqw);
  height: auto;
  max-height: 36px;
  margin-right: var(--s2);
  border-radius: var(--radius);
  object-fit: contain;
}
.page-titles {
  flex: 1;
  min-width: 0;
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
.page-body {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow: hidden auto;
  overscroll-behavior-y: contain;
  scroll-padding-block: 48px 80px;
}
.page-body > .column {
  min-height: 100%;
}
.page-body.fixed {
  overscroll-behavior-y: auto;
  min-height: min(14rem, 60%);
  overflow: hidden;
}
.page-body.fixed > .column {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100%;
}
.page-footer:not(:empty) {
  padding: var(--s2) var(--s4);
  border-top: 1px solid var(--rule);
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
.sheet-bar {
  display: flex;
  align-items: center;
  padding: 6px var(--s2) 6px var(--s4);
  border-bottom: 1px solid var(--rule);
}
.sheet-bar h2 {
  flex: 1;
  min-width: 0;
  margin-block: 6px;
  font-size: calc(1rem + 2px);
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
    --safe-left: 0px;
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
  app-page.in-side-menu .page-back {
    display: none;
  }
  app-page.wide .page-header .segments button {
    flex-grow: 0;
    padding-inline: var(--s5);
  }
  .page-bar {
    min-height: 64px;
  }
  ion-modal.sheet {
    --border-radius: 10px;
    align-items: center;
  }
  ion-toast {
    margin-top: 0;
  }
}
