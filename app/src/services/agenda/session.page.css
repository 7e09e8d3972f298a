header {
  padding-top: var(--s5);
  border-bottom: 1px solid var(--rule);
  box-shadow: inset 3px 0 var(--track, transparent);
}

.display {
  overflow-wrap: anywhere;
}

.display.long {
  font-size: var(--text-title);
}

.notice.cue {
  padding-left: 13px;
  border-bottom: 1px solid var(--rule);
}

.notice.cue .label {
  margin-bottom: var(--s1);
  color: var(--cue);
}

.buttons .btn {
  flex: 1 1 9rem;
  min-height: 48px;
}

.star[aria-pressed='true'] app-icon {
  color: var(--accent);
}

.clash {
  display: flex;
  align-items: center;
  gap: var(--s3);
  min-height: var(--target);
  padding-block: var(--s1);
  text-decoration: none;
}

.clash .mono {
  flex: none;
  color: var(--ink);
}
