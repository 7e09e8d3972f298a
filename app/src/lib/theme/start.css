/* Shown while the script downloads. Its label also fetches the mono font before the first rows need it. */
app-root:empty::before {
  content: '…';
  display: flex;
  align-items: center;
  box-sizing: content-box;
  height: 56px;
  padding: var(--ion-safe-area-top, 0) var(--s4) 0;
  background: var(--console);
  color: var(--on-console-muted);
  font: 600 var(--text-label) var(--mono);
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
