:host {
  align-items: flex-start;
  padding-block: var(--s3);
  padding-inline: var(--s4) var(--s1);
}

.times {
  display: flex;
  flex: none;
  flex-direction: column;

  white-space: nowrap;
  font-size: 0.875rem;
  line-height: 1.3rem;
}

.end {
  color: var(--muted);
  font-size: 0.75rem;
}

.row-title,
.row-meta {
  overflow-wrap: anywhere;
}

.speakers {
  color: var(--ink);
}

.badges {
  gap: 6px;
  margin-top: var(--s1);
}

.badges:empty {
  display: none;
}

.plain-button {
  margin-block: -10px;
  margin-inline: calc(-1 * var(--s2)) 0;
  color: var(--muted);
}

.plain-button[aria-pressed='true'] {
  color: var(--accent);
}

.elapsed {
  position: absolute;
  bottom: -1px;
  inset-inline-start: 0;
  height: 2px;
  background: var(--tally);
}

:host([data-status='ended']) :is(.row-title, .times, .speakers),
:host([data-status='cancelled']) :is(.row-title, .times, .speakers) {
  color: var(--muted);
}

:host([data-status='cancelled']) :is(.row-title, .times) {
  text-decoration: line-through;
}

/* Large text leaves no room for a column of times. */
@container (max-width: 17rem) {
  :host {
    flex-wrap: wrap;
    row-gap: 0;
  }

  .times {
    flex-direction: row;
    gap: 1ch;
    width: 100%;
  }
}
