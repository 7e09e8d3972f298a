:host {
  display: block;
  flex: 1;
  min-height: 0;
  overflow: auto;
  scroll-padding-block-start: 2.5rem;
  scroll-padding-inline-start: 4rem;
  contain: strict;
}

.grid {
  --hour: calc(60 * var(--minute));
  display: flex;
  width: max-content;
  min-width: 100%;
}

section {
  flex: 1 0 auto;
  border-inline-end: 1px solid var(--rule);
}

.head {
  position: sticky;
  top: 0;
  z-index: 3;
  display: flex;
  align-items: center;
  height: 2.25rem;
  padding-inline: var(--s2);
  border-bottom: 1px solid var(--rule);
  background: var(--sunken);
  color: var(--ink);
}

.hours {
  position: sticky;
  inset-inline-start: 0;
  z-index: 4;
  border-inline-end: 1px solid var(--rule);
  background: var(--sunken);
  color: var(--muted);
  font-size: var(--text-label);
}

.hour {
  height: var(--hour);
  padding: 2px var(--s2);
  border-bottom: 1px solid var(--rule);
}

.slots {
  position: relative;
  height: calc(var(--hours) * var(--hour));
  background: linear-gradient(to top, var(--rule) 1px, transparent 0) 0 0 / 100% var(--hour);
}

/* What is out of view costs no layout. */
section,
.slot {
  content-visibility: auto;
}

.slot,
.target,
.now {
  position: absolute;
  top: calc(var(--top) * var(--minute));
}

.now {
  width: 100%;
  height: 2px;
  background: var(--tally);
  pointer-events: none;
}

/* Blocks cover the line, so the hours carry its mark. */
.hours .now {
  margin-top: 2.25rem;
}

.slot {
  inset-inline-start: calc(100% * var(--column) / var(--columns) + 2px);
  width: calc(100% / var(--columns) - 4px);
  height: calc(var(--length) * var(--minute) - 2px);
  padding: 2px 6px;
  overflow: clip;
  border: 1px solid var(--rule);
  border-inline-start: 3px solid var(--track, var(--edge));
  background: var(--sunken);
  color: var(--ink);
  font-size: var(--text-label);
  line-height: 1.25;
  text-decoration: none;
  user-select: none;
  -webkit-touch-callout: none;
}

/* The words of a long session stay in view under the room's name. */
.words {
  position: sticky;
  top: 2.5rem;
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: var(--lines);
}

.slot:not(.brief) .words > :not(.sr-only) {
  display: block;
}

/* With room for a line or two, the title follows the start time and fills them. */
.brief {
  display: grid;
  align-items: center;
  word-break: break-all;
}

.slot:hover {
  border-block-color: var(--edge);
  border-inline-end-color: var(--edge);
}

.slot.clashing {
  box-shadow: 0 0 0 2px var(--danger);
}

.slot[aria-checked='true'] {
  border-color: var(--accent);
  background: color-mix(in srgb, var(--accent) 14%, var(--ground));
  box-shadow: inset 0 0 0 2px var(--accent);
}

.slot.lifted {
  border-style: dashed;
  cursor: grabbing;
}

/* Where the block that is being moved would land. */
.target {
  z-index: 2;
  inset-inline: 2px;
  min-height: calc(var(--length) * var(--minute) - 2px);
  padding: 2px 6px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: var(--text-label);
  opacity: 0.92;
  pointer-events: none;
}

.slot.cancelled {
  border-style: dashed;
  background: var(--ground);
  color: var(--muted);
}

.cancelled strong {
  text-decoration: line-through;
}
