/* Everything is sized in --u, a hundredth of the height of a 16:9 picture, and a little more on 4:3. */
:host {
  --u: min(1vh, 0.68vw);
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr) min(24vw, calc(42 * var(--u)));
  gap: calc(3.5 * var(--u)) calc(6 * var(--u));
  padding: calc(4.5 * var(--u)) calc(6 * var(--u));
  font-size: calc(3 * var(--u));
}
:host(.idle) {
  cursor: none;
}
:host(.idle) ion-button:not(:focus-visible) {
  opacity: 0;
}
header {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 0.8em;
  padding-bottom: 0.8em;
  border-bottom: 2px solid var(--rule);
}
header img {
  max-width: 8em;
  height: 2.6em;
  object-fit: contain;
}
h1 {
  font-size: 1.3em;
}
.tag {
  color: var(--muted);
  font: 600 calc(2.8 * var(--u)) / 1.35 var(--mono);
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.tag.accent {
  color: var(--accent);
  font-size: calc(2.3 * var(--u));
}
.badge {
  gap: 0.4em;
  padding: 0.05em 0.4em;
  border-width: 2px;
  font: inherit;
}
.badge.live::before {
  width: 0.45em;
  height: 0.45em;
}
main {
  display: flex;
  flex-direction: column;
  grid-row: 2 / -1;
  justify-content: safe center;
  gap: 0.6em;
  overflow: hidden;
  font-size: calc(5.2 * var(--u) * var(--fit, 1));
}
section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.45em;
  padding-bottom: 0.2em;
}
section .tag {
  display: flex;
  align-items: center;
  gap: 0.8em;
}
/* A question's own line breaks would shrink it past reading. */
.said {
  white-space: normal;
}
h2 {
  font-size: 1.35em;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}
app-poll-results {
  --meter-height: 0.5em;
  --sunken: #2b333f;
  gap: 0.45em;
  margin-top: 0.2em;
  font-weight: 600;
}
.alone h2 {
  font-size: 1.8em;
}
.under,
.runner-up {
  padding-top: 0.6em;
  border-top: 2px solid var(--rule);
}
.under {
  gap: 0.25em;
}
.under h2,
.runner-up {
  font-size: 0.85em;
  font-weight: 600;
  letter-spacing: 0;
  line-height: 1.25;
}
.runner-up {
  display: flex;
  gap: 1em;
}
.upvotes {
  flex: none;
  margin-inline-start: auto;
  color: var(--muted);
}
aside {
  align-self: center;
  text-align: center;
}
app-qr {
  width: 100%;
}
.join {
  margin-top: 0.7em;
  font-size: 1.2em;
  font-weight: 700;
  line-height: 1.2;
  text-wrap: balance;
}
.hint {
  color: var(--muted);
  font-size: calc(2.8 * var(--u));
}
.card {
  grid-area: 1 / 1 / 3 / -1;
  align-items: center;
  text-align: center;
}
.card i {
  width: 7em;
  height: 4em;
  border-bottom: 0.5em solid var(--rule);
  border-radius: var(--radius);
  background: var(--colour-bars);
}
footer {
  display: grid;
  grid-area: 3 / 2;
  grid-template-rows: 1.6em auto;
  justify-items: center;
}
footer ion-button {
  font-family: var(--sans);
  letter-spacing: 0;
  text-transform: none;
}

/* A screen on its side, such as one at the hall's door: the code goes under the text. */
@media (orientation: portrait) {
  :host {
    --u: min(0.62vh, 1.15vw);
    grid-template: auto minmax(0, 1fr) auto auto / minmax(0, 1fr);
  }
  main {
    grid-row: 2;
  }
  aside {
    width: calc(42 * var(--u));
    justify-self: center;
  }
  footer {
    grid-area: 4 / 1;
  }
}
