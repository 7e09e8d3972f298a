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
  margin: var(--s2) 0 0 calc(-1 * var(--s2));
}
app-meeting-row {
  border-bottom: 0;
}
p {
  margin: 0 var(--s4) var(--s3) var(--indent);
  overflow-wrap: anywhere;
}
.note {
  padding-left: var(--s3);
  border-left: 2px solid var(--rule);
  font-size: 0.9375rem;
}
.overlap {
  color: var(--cue);
}
.buttons {
  gap: 0 var(--s2);
  margin: 0 var(--s4) var(--s1) var(--indent);
}
.answer {
  flex: 1 1 40%;
  max-width: 12rem;
}
.buttons .quiet {
  margin-right: var(--s3);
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
