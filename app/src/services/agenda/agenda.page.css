.actions {
  display: flex;
}

.now {
  font: 600 0.8125rem var(--mono);
}

app-search {
  margin: 0 var(--s4) var(--s2);
}

.chips {
  padding-bottom: var(--s1);
}

.chip {
  gap: 6px;
  padding-inline: var(--s2);
}

.chips select {
  flex: 1 0 auto;
  width: 6.25rem;
  padding-inline-end: 22px;
  background-position: calc(50% + var(--forward) * (50% - 7px)) center;
  text-overflow: ellipsis;
}

.summary {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: var(--s3);
  padding: 0 var(--s4) var(--s1);
  border-bottom: 1px solid var(--rule);
  font-size: var(--text-label);
}

.rest {
  flex: 1;
  min-height: 0;
  overflow-y: auto;
}

/* With large text, the count is only spoken, so that the list keeps its room. */
@container (max-width: 17rem) {
  .summary [role='status'] {
    position: absolute;
    clip-path: inset(50%);
  }
}
