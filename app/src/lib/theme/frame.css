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
  font-size: var(--text-meta);
  font-weight: 600;
}

/* Large text on a phone: ornaments give way to words. */
@container (max-width: 17rem) {
  .if-roomy {
    display: none;
  }
  .page-titles h1 {
    font-size: 1rem;
  }
  .strip {
    position: static;
  }
}

ion-modal.sheet {
  --width: min(100%, 560px);
  --height: auto;
  --border-radius: 10px 10px 0 0;
  --backdrop-opacity: 0.55;
  --box-shadow: 0 -4px 32px rgb(0 0 0 / 0.3);
  align-items: flex-end;
}
ion-modal.sheet > .ion-page {
  position: relative;
  max-height: calc(100dvh - var(--ion-safe-area-top, 0px) - 32px);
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
  font-size: calc(1rem + 2px);
}
.sheet-body {
  min-height: 0;
  padding-bottom: var(--ion-safe-area-bottom, 0);
  overflow-y: auto;
}

ion-toast {
  --background: #262e3a;
  --color: var(--on-console);
  --button-color: #fff;
  --border-radius: var(--radius);
  --box-shadow: 0 4px 20px rgb(0 0 0 / 0.35);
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
html ion-alert {
  --backdrop-opacity: 0.55;
  --max-width: 340px;
}
html ion-alert .alert-wrapper.alert-wrapper {
  border-radius: var(--radius);
}
html ion-alert .alert-message.alert-message {
  color: var(--muted);
}
html ion-alert .alert-button.alert-button {
  min-height: var(--target);
  color: var(--ink);
  font-weight: 600;
  text-transform: none;
}
html ion-alert .alert-button.alert-button-role-confirm {
  color: var(--accent);
}
html ion-alert .alert-button.alert-button-role-destructive {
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
