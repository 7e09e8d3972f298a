@font-face {
  font-family: 'IBM Plex Mono';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/ibm-plex-mono/files/ibm-plex-mono-latin-600-normal.woff2') format('woff2');
}

:root {
  --console: #14181f;
  --on-console: #f4f6f8;
  --on-console-muted: #a9b2bf;
  --ground: #ffffff;
  --sunken: #eef1f4;
  --margin: #f7f8fa;
  --rule: #d5dae1;
  --edge: #7d8796;
  --ink: #14181f;
  --muted: #525c6b;
  --tally: #d01f2e;
  --danger: #b81a28;
  --cue: #8a5300;
  --go: #12693f;
  /* The forum's accent, corrected for each ground, replaces these two. */
  --accent-on-light: #0a68d2;
  --accent-on-dark: #4a92e4;
  --accent: var(--accent-on-light);
  --on-accent: var(--ground);
  --pressed: rgb(128 140 160 / 0.18);
  --colour-bars: linear-gradient(
    90deg,
    #c9ced6 14.3%,
    #d9bd3f 0 28.6%,
    #45b3c2 0 42.9%,
    #4aa866 0 57.1%,
    #b858a8 0 71.4%,
    #cf4a4f 0 85.7%,
    #3f62c4 0
  );

  --s1: 4px;
  --s2: 8px;
  --s3: 12px;
  --s4: 16px;
  --s5: 24px;
  --s6: 32px;
  --radius: 4px;
  --target: 44px;
  --column: 760px;

  --sans: system-ui, -apple-system, 'Segoe UI', Roboto, 'Noto Sans', sans-serif;
  --mono: 'IBM Plex Mono', var(--sans);
  --text-label: 0.75rem;
  --text-meta: 0.8125rem;
  /* Headings grow by as much as the body text and not in proportion, so that words still fit a line. */
  --text-title: calc(1rem + 4px);
  --text-display: calc(1rem + 10px);

  --ion-font-family: var(--sans);
  --ion-background-color: var(--ground);
  --ion-text-color: var(--ink);
  --ion-color-primary: var(--accent);
  --ion-color-danger: var(--danger);
  --ion-overlay-background-color: var(--ground);
}

@media (prefers-color-scheme: dark) {
  :root {
    --console: #07090c;
    --ground: #11151b;
    --sunken: #1a2029;
    --margin: #0d1015;
    --rule: #2b333f;
    --edge: #667183;
    --ink: #eef1f4;
    --muted: #a0aab8;
    --tally: #d92b3a;
    --danger: #ff8a92;
    --cue: #ffbe45;
    --go: #55d494;
    --accent: var(--accent-on-dark);
    --ion-overlay-background-color: var(--sunken);
    --ion-text-color-rgb: 238, 241, 244;
  }
}

/* Any part works on the dark console, because the tokens change under it. */
.console {
  --ground: var(--console);
  --sunken: #1a2029;
  --rule: #2b333f;
  --edge: #667183;
  --ink: var(--on-console);
  --muted: var(--on-console-muted);
  --danger: #ff8a92;
  --cue: #ffbe45;
  --go: #55d494;
  --accent: var(--accent-on-dark);
  --on-accent: var(--console);
  background: var(--console);
  color: var(--ink);
  color-scheme: dark;
}
