:host {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow-y: auto;
  /* The status bar's light text keeps a dark ground, and the form scrolls beneath it. */
  border-top: var(--ion-safe-area-top, 0px) solid var(--console);
  background: var(--ground);
}
header {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  justify-content: flex-end;
  gap: var(--s2);
  min-height: 27dvh;
  padding-block: var(--s5) var(--s6);
  padding-inline: max(var(--s5), var(--safe-start)) max(var(--s5), var(--safe-end));
}
header::after {
  content: '';
  position: absolute;
  inset: auto 0 0;
  height: 6px;
  background: var(--colour-bars);
}
img {
  align-self: flex-start;
  height: 56px;
  margin-bottom: var(--s3);
  border-radius: var(--radius);
  object-fit: contain;
}
.label {
  color: var(--accent);
}
header p {
  text-wrap: balance;
}
main {
  padding-block: var(--s5) calc(var(--s6) + var(--ion-safe-area-bottom, 0px));
  padding-inline: max(var(--s5), var(--safe-start)) max(var(--s5), var(--safe-end));
}
main > div {
  width: 100%;
  max-width: 28rem;
  margin: auto;
}
@media (min-width: 900px) {
  :host {
    flex-direction: row;
    overflow: hidden;
  }
  header {
    width: 44%;
    padding: 64px 56px 96px;
  }
  header::after {
    height: 40px;
  }
  img {
    height: 88px;
  }
  .display {
    font-size: min(3rem, 4.5vw);
  }
  main {
    display: flex;
    flex: 1;
    overflow-y: auto;
  }
}
