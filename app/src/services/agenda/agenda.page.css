/* With large text on a small phone the header scrolls away, rather than leave the list no room. */
app-page {
  --least-body: min(16rem, 75%);
  overflow-y: auto;
}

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

.chips select {
  flex: 1 0 auto;
  width: 6.75rem;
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
