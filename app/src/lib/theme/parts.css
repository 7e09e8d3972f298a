.rows {
  padding: 0;
  list-style: none;
}
.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--s3);
  width: 100%;
  min-height: 56px;
  padding: 10px var(--s4);
  border-bottom: 1px solid var(--rule);
  color: var(--ink);
  text-align: start;
  text-decoration: none;
}
.row.tracked::before {
  content: '';
  position: absolute;
  inset-block: 0;
  inset-inline-start: 0;
  width: 3px;
  background: var(--track, var(--rule));
}
.row.muted,
.row > app-icon {
  color: var(--muted);
}
/* The chevron of a row that leads on. */
.row > app-icon:last-child:not(.row-icon) {
  font-size: calc(0.25rem + 10px);
}
.row > .row-icon {
  margin-inline-end: var(--s1);
  color: var(--accent);
  font-size: calc(0.25rem + 14px);
}
.row-main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}
.row-title {
  font-weight: 600;
  line-height: 1.3;
}
.row-meta {
  color: var(--muted);
  font-size: var(--text-meta);
}
/* A link that fills its row, under the row's own buttons. */
.row-link {
  color: inherit;
  text-decoration: none;
}
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}
.row-link:active::after {
  background: var(--pressed);
}
.row :is(ion-button, .plain-button) {
  position: relative;
  z-index: 1;
}

.strip {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  align-items: center;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 var(--s2);
  min-height: 32px;
  padding: var(--s1) var(--s4);
  border-bottom: 1px solid var(--rule);
  background: var(--sunken);
  color: var(--muted);
}
.strip .aside {
  font: var(--text-label) var(--sans);
  letter-spacing: 0;
  text-transform: none;
}

.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 5px;
  width: fit-content;
  padding: 0 5px;
  border: 1px solid;
  border-radius: 2px;
  color: var(--muted);
  white-space: nowrap;
}
.badge.live {
  border-color: var(--tally);
  background: var(--tally);
  color: #fff;
}
.badge.live::before {
  content: '';
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: currentColor;
  animation: pulse 1.6s ease-in-out infinite;
}
.badge.cue {
  color: var(--cue);
}
.badge.go {
  color: var(--go);
}
.badge.danger {
  color: var(--danger);
}
.badge.accent {
  color: var(--accent);
}
@keyframes pulse {
  50% {
    opacity: 0.35;
  }
}
.count {
  flex: none;
  min-width: 1.5em;
  padding: 0 var(--s1);
  border-radius: 2px;
  background: var(--accent);
  color: var(--on-accent);
  font: 600 var(--text-label) / 1.5 var(--mono);
  text-align: center;
}

.notice {
  padding: var(--s3);
  border-inline-start: 3px solid var(--tone, var(--edge));
  background: var(--sunken);
  font-size: 0.9375rem;
}
:is(.column, .pane) > .notice {
  padding-inline: 13px var(--s4);
  border-bottom: 1px solid var(--rule);
}
.notice.cue {
  --tone: var(--cue);
}
.notice.go {
  --tone: var(--go);
}
.notice.danger {
  --tone: var(--danger);
  color: var(--danger);
}

.meter {
  display: block;
  height: 8px;
  overflow: hidden;
  background: var(--sunken);
}
.meter::before {
  content: '';
  display: block;
  width: calc(var(--value, 0) * 1%);
  height: 100%;
  background: var(--fill, var(--accent));
  transition: width 0.3s;
}

.table-wrap {
  position: relative;
  overflow-x: auto;
}
.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
}
.table :is(th, td) {
  padding: var(--s2) var(--s4);
  border-bottom: 1px solid var(--rule);
  text-align: start;
}
.table th {
  background: var(--sunken);
  color: var(--muted);
  white-space: nowrap;
}
.table td {
  height: var(--target);
}
.table .number {
  font-family: var(--mono);
  font-weight: 600;
  text-align: end;
}
