/* A part of a screen that fills what is left, and the piece of it that scrolls. */
.pane {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}
.pane-scroll {
  position: relative;
  display: block;
  flex: 1;
  min-height: 0;
  overflow: hidden auto;
  overscroll-behavior-y: contain;
  scroll-padding-top: 40px;
}
/* A button that lies over a list, so that its coming and going moves nothing. */
ion-button.floating {
  position: absolute;
  bottom: var(--s3);
  inset-inline-start: 50%;
  z-index: 3;
  width: max-content;
  max-width: 90%;
  --border-color: transparent;
  --background: var(--ink);
  color: var(--ground);
  translate: calc(-50% * var(--forward));
}
.said {
  /* Stacked accents cannot be drawn over the rows around them. */
  overflow: clip;
  overflow-clip-margin: 0.25em;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
/* Something that awaits a decision, with its buttons beneath. */
.case {
  display: flex;
  flex-direction: column;
  gap: var(--s2);
  padding: var(--s3) var(--s4);
  border-bottom: 1px solid var(--rule);
}
.case.on-air {
  box-shadow: inset calc(3px * var(--forward)) 0 var(--tally);
}
.pane > .filters {
  flex: none;
  border-bottom: 1px solid var(--rule);
}
.pane > .filters .chip {
  gap: 6px;
  padding-inline: var(--s2);
}
/* A mouse cannot swipe to what is out of sight. */
@media (min-width: 900px) {
  .pane > .filters {
    flex-wrap: wrap;
  }
}
/* The states of an `appRow`: it has just moved or changed, or it only keeps the place of a row that left. */
[data-settling],
[data-settling] * {
  pointer-events: none !important;
}
[data-gone] {
  position: relative;
}
[data-gone] > * {
  visibility: hidden;
}
[data-gone]::after {
  content: attr(data-gone);
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: var(--sunken);
  color: var(--muted);
  font-size: var(--text-meta);
}
.tap-shield {
  position: fixed;
  /* It is placed by the coordinates of a tap, which start at the top left in every language. */
  inset: -24px auto auto -24px; /* physical */
  z-index: 100000;
  width: 48px;
  height: 48px;
}
