/* A table whose rows each open something, through a `row-link` in one cell. */
.table.linked tbody tr {
  position: relative;
}
.table.linked td:first-child {
  box-shadow: inset calc(3px * var(--forward)) 0 var(--track, transparent);
}
.table.linked .row-link {
  font-weight: 600;
  text-align: start;
  overflow-wrap: anywhere;
}
.table.linked ion-button {
  position: relative;
  z-index: 1;
}
@media (hover: hover) {
  .table.linked tbody tr:hover {
    background: var(--sunken);
  }
}
.table.linked th {
  position: sticky;
  top: 0;
  z-index: 2;
}
.table .when {
  width: 1%;
  font: 600 var(--text-meta) / 1.4 var(--mono);
  white-space: nowrap;
}

/* A table needs the page's width in letters: a tablet's side menu and large text both take from it. */
@container (width < 52rem) {
  .if-wide {
    display: none;
  }
}
@container (width >= 52rem) {
  .if-narrow {
    display: none;
  }
}

/* Large text on a phone: cells stack, and a row's button goes under its words. */
@container (max-width: 17rem) {
  .table.linked tr {
    display: grid;
    padding-block: var(--s2);
    border-bottom: 1px solid var(--rule);
    box-shadow: inset calc(3px * var(--forward)) 0 var(--track, transparent);
  }
  .table.linked :is(th, td) {
    width: auto;
    height: auto;
    padding-block: 0;
    border: 0;
    white-space: normal;
  }
  .table.linked thead {
    display: none;
  }
  .page-bar :is([actions] > ion-button, ion-button[actions])[size='small'] {
    --padding-inline: 0;
  }
  .row.wraps {
    flex-wrap: wrap;
  }
  .row.wraps > :is(.row-main, .grow) {
    flex-basis: 70%;
  }
}

app-search.above-list {
  max-width: 32rem;
  margin: var(--s3) var(--s4);
}

/* Beside the side menu every screen starts at the same edge, so titles do not jump from one to the next. */
@media (min-width: 900px) {
  ion-tabs.with-side-menu app-page .column {
    margin-inline-start: 0;
  }
  /* A mouse cannot swipe to what is out of sight. */
  .chips.wraps {
    flex-wrap: wrap;
  }
}
