/* The plan above its list on a phone, and beside it on a laptop or a phone on its side. */
.split {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 11fr) minmax(0, 9fr) / minmax(0, 1fr);
  min-height: 0;
}
.panel {
  overflow-y: auto;
  border-top: 1px solid var(--rule);
}
@media (min-width: 900px), (min-width: 560px) and (orientation: landscape) {
  .split {
    grid-template: minmax(0, 1fr) / minmax(0, 1fr) min(380px, 40%);
  }
  .panel {
    border-top: 0;
    border-inline-start: 1px solid var(--rule);
  }
}
.chips {
  flex-wrap: wrap;
}
.chips ion-button {
  flex: none;
}
