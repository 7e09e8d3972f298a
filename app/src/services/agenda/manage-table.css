tbody tr {
  position: relative;
}

@media (hover: hover) {
  tbody tr:hover {
    background: var(--sunken);
  }
}

td:first-child {
  box-shadow: inset 3px 0 var(--track, transparent);
}

.row-link {
  font-weight: 600;
  overflow-wrap: anywhere;
}

.when {
  width: 1%;
  font-size: var(--text-meta);
  white-space: nowrap;
}

app-search {
  max-width: 32rem;
  margin: var(--s3) var(--s4);
}

@container (max-width: 17rem) {
  .when {
    white-space: normal;
  }
}
