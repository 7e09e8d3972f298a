/*
 * While screens change, Ionic sets `pointer-events: none` on them. That is inherited, so it would restyle
 * both screens twice. A cover stops the taps in its place.
 */
ion-router-outlet > .ion-page {
  pointer-events: auto !important;
}
ion-router-outlet > .ion-page[style*='pointer-events']::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1000;
}
