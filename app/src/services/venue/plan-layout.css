/* The plan above its list on a phone, and beside it on a laptop. */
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
@media (min-width: 900px) {
  .split {
    grid-template: minmax(0, 1fr) / minmax(0, 1fr) 380px;
  }
  .panel {
    border-top: 0;
    border-left: 1px solid var(--rule);
  }
}
