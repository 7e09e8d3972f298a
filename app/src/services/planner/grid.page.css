.bar {
  padding: var(--s2) var(--s4);
  border-bottom: 1px solid var(--rule);
}

app-publishing {
  margin-inline-start: auto;
}

.clashes {
  flex: none;
  max-height: 35%;
  overflow-y: auto;
  border-bottom: 1px solid var(--edge);
}
