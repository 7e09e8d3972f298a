:host {
  /* Lines up with the row's text, beside its column of times, while there is room. */
  --indent: min(calc(var(--s4) + 2.625rem + var(--s3)), 19vw);
  display: block;
  border-bottom: 1px solid var(--rule);
}
.head {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  padding-inline-end: var(--s1);
}
app-report-or-block {
  margin-block-start: var(--s2);
  margin-inline-start: calc(-1 * var(--s2));
}
app-meeting-row {
  border-bottom: 0;
}
p {
  margin-block: 0 var(--s3);
  margin-inline: var(--indent) var(--s4);
  overflow-wrap: anywhere;
}
.note {
  padding-inline-start: var(--s3);
  border-inline-start: 2px solid var(--rule);
  font-size: 0.9375rem;
}
.overlap {
  color: var(--cue);
}
.buttons {
  gap: 0 var(--s2);
  margin-block: 0 var(--s1);
  margin-inline: var(--indent) var(--s4);
}
.answer {
  flex: 1 1 40%;
  max-width: 12rem;
}
.buttons .quiet {
  margin-inline-end: var(--s3);
  padding-inline: 0;
}
.buttons:not(:has(.answer)) {
  margin-top: calc(-1 * var(--s2));
}
@container (max-width: 17rem) {
  :host {
    --indent: var(--s4);
  }
}
