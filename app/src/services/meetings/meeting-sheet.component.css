.instead {
  padding: var(--s3) var(--s4) 0;
}
.lengths {
  padding: var(--s2) var(--s4);
  border-bottom: 1px solid var(--rule);
}
.lengths .meta {
  flex-basis: 9rem;
  font-size: var(--text-label);
  text-align: end;
}
/* Keeps its height with and without a hint, so that the sheet does not jump under the finger. */
.choice {
  min-height: 3.75rem;
  margin-block: calc(-1 * var(--s1)) calc(-1 * var(--s2));
}
.overlap {
  color: var(--cue);
}
.place {
  padding-block-end: var(--s2);
}
