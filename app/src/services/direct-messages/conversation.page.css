/* A reversed column starts at its end and stays there as messages arrive, unless the reader has scrolled up. */
.pane-scroll {
  display: flex;
  flex-direction: column-reverse;
}
.thread {
  flex: none;
  margin-bottom: auto;
}
.row {
  align-items: flex-start;
}
.own {
  background: var(--sunken);
  box-shadow: inset calc(3px * var(--forward)) 0 var(--accent);
}
.meta {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 var(--s2);
}
.author {
  color: var(--ink);
  font-weight: 600;
  overflow-wrap: anywhere;
}
