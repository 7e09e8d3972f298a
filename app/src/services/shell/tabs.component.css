[slot='top'] {
  display: contents;
}
ion-tab-bar {
  order: 1;
  --background: var(--console);
  --border: 0;
  height: 56px;
}
ion-tab-button {
  --background: transparent;
  --background-focused: var(--sunken);
  --color: var(--on-console-muted);
  --color-selected: var(--on-console);
  --padding-start: 0;
  --padding-end: 0;
  position: relative;
  min-width: 0;
  max-width: none;
}
ion-tab-button::part(native):focus-visible {
  outline: 2px solid var(--on-console);
  outline-offset: -4px;
}
.tab-selected {
  box-shadow: inset 0 3px var(--accent);
}
.tab-selected app-icon {
  color: var(--accent);
}
app-icon {
  margin: 3px 0 2px;
  font-size: 19px;
}
/* Six labels share a phone's width, so they grow only a little with the text size. */
.name {
  font-size: min(0.6875rem, 3.5vw);
  font-weight: 600;
  letter-spacing: 0;
}
.count {
  position: absolute;
  top: 4px;
  inset-inline-start: calc(50% + 10px);
  font-size: 11px;
}
aside {
  order: -1;
  width: 232px;
  overflow-y: auto;
  border-inline: 1px solid var(--rule);
}
/* The phone's keyboard is open, and the form needs what room is left. */
@media (max-height: 480px) and (max-width: 899.98px) {
  ion-tabs:has(form:focus-within, input[type='search']:focus) ion-tab-bar {
    display: none;
  }
}
@media (min-width: 900px) {
  ion-tabs {
    flex-direction: row;
  }
  ion-tab-bar {
    flex-direction: column;
    justify-content: flex-start;
    order: -2;
    width: 84px;
    height: auto;
    padding-block: calc(64px + var(--ion-safe-area-top, 0px)) 0;
    padding-inline: var(--safe-start) 0;
  }
  ion-tab-button {
    flex: none;
    width: 100%;
    height: 68px;
  }
  .tab-selected {
    box-shadow: inset calc(3px * var(--forward)) 0 var(--accent);
  }
  .name {
    font-size: min(0.75rem, 18px);
  }
}
