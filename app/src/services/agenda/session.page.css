header {
  padding-top: var(--s5);
  border-bottom: 1px solid var(--rule);
  box-shadow: inset calc(3px * var(--forward)) 0 var(--track, transparent);
}

.display {
  overflow-wrap: anywhere;
}

.display.long {
  font-size: var(--text-title);
}

.notice.cue .label {
  margin-bottom: var(--s1);
  color: var(--cue);
}

.notice.cue p + p {
  margin-top: var(--s1);
}

/* The buttons stay on screen under a long title. */
.buttons {
  margin-top: -1px;
  padding: var(--s3) var(--s4);
}

@media (max-height: 480px) {
  .buttons {
    position: static;
  }
}

@container (max-width: 17rem) {
  .buttons {
    position: static;
  }
}

.buttons ion-button {
  flex: 1 1 9rem;
  min-height: 48px;
}

.star.pressed app-icon {
  color: var(--accent);
}

.notice.clashes {
  margin: 0 var(--s4) var(--s3);
  border-bottom: 0;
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
