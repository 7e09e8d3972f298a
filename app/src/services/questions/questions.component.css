app-composer {
  padding-top: var(--s4);
}
.strip {
  border-top: 1px solid var(--rule);
}
.rows {
  padding-bottom: 64px;
}
.row {
  align-items: flex-start;
  min-height: 77px;
  padding-block: var(--s3);
  --track: var(--tally);
}
.row > button {
  flex: none;
  min-width: 52px;
  min-height: 52px;
}
.upvote {
  flex-direction: column;
  gap: 0;
  padding: var(--s1);
  font-size: 0.875rem;
}
.upvote[aria-pressed='true'] {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}
