:host {
  display: block;
  container-type: inline-size;
  contain: strict;
}
.row {
  height: 100%;
  padding-block: 0;
  border-bottom-color: var(--row-rule, var(--rule));
}
.row-main {
  gap: 0;
}
/* Each line is only as wide as its text, so it stays beside the avatar whatever its direction. */
.truncate {
  align-self: flex-start;
  max-width: 100%;
}
.row-meta:empty {
  display: none;
}
.badges {
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  gap: var(--s1);
}

/* With large text or beside a button, badges take the job title's line, and leave the width to the name. */
@container (max-width: 19.5rem) {
  .row {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    align-content: center;
    row-gap: 0;
  }
  app-avatar {
    grid-row: span 2;
  }
  .job {
    display: none;
  }
  .badges {
    --text-label: 0.625rem;
    flex-direction: row;
    overflow: hidden;
  }
}
