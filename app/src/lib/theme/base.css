html {
  font-family: var(--sans);
}
/* Multiply a horizontal offset by `--forward` to make it follow the direction of the text. */
html {
  --forward: 1;
  --safe-start: var(--ion-safe-area-left, 0px);
  --safe-end: var(--ion-safe-area-right, 0px);
}
html[dir='rtl'] {
  --forward: -1;
  --safe-start: var(--ion-safe-area-right, 0px);
  --safe-end: var(--ion-safe-area-left, 0px);
}
/* Letter spacing would break the joins of Arabic script. */
html:lang(ar) * {
  letter-spacing: 0 !important;
}
/* Follows the text size that is set in iOS. */
@supports (-webkit-touch-callout: none) {
  html {
    font: -apple-system-body;
    font-family: var(--sans);
  }
}
body {
  font-size: 1rem;
  line-height: 1.4;
  overflow-wrap: break-word;
}
h1,
h2,
h3,
h4,
p,
ul,
ol,
dl,
dd,
figure,
fieldset {
  margin: 0;
}
h1,
h2,
h3,
h4 {
  font-size: 1rem;
  font-weight: 700;
  line-height: 1.25;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
}
a {
  color: var(--accent);
}
img {
  max-width: 100%;
}
button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
}
button:disabled {
  cursor: default;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
[tabindex='-1']:is(h1, h2, div, [data-landing]):focus {
  outline: none;
}

app-icon {
  display: inline-block;
  flex: none;
  width: 1.25em;
  height: 1.25em;
  vertical-align: -0.25em;
}
[dir='rtl'] app-icon.directional svg {
  scale: -1 1;
}
app-icon svg {
  display: block;
  width: 100%;
  height: 100%;
  fill: currentColor;
  stroke: currentColor;
}
.ionicon-fill-none {
  fill: none;
}
.ionicon-stroke-width {
  stroke-width: 32px;
}

/* A user's text keeps its own word order, but lines up with the interface around it. */
:is(.row, ion-title, header) [dir='auto']:not(input, textarea) {
  text-align: -webkit-match-parent;
  text-align: match-parent;
}

.display {
  font-size: var(--text-display);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}
.title {
  font-size: var(--text-title);
  font-weight: 700;
  line-height: 1.25;
}
.label,
.strip,
.badge,
.table th {
  font: 600 var(--text-label) / 1.35 var(--mono);
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.mono {
  font-family: var(--mono);
  font-weight: 600;
}
.meta {
  font-size: var(--text-meta);
}
.label,
.meta,
.muted {
  color: var(--muted);
}
.error {
  color: var(--danger);
}
.prose {
  line-height: 1.55;
  white-space: pre-line;
}
.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.two-lines {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.sr-only {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.pad {
  padding: var(--s4);
}
.stack {
  display: flex;
  flex-direction: column;
  gap: var(--s4);
}
.stack.tight {
  gap: var(--s2);
}
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--s2);
}
.grow {
  flex: 1;
  min-width: 0;
}
/* Side by side where there is room. */
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(9.5rem, 100%), 1fr));
  gap: var(--s4);
}
@media (max-width: 899.98px) {
  .laptop-only {
    display: none !important;
  }
}
@media (min-width: 900px) {
  .phone-only {
    display: none !important;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after,
  ::part(native),
  ::part(indicator),
  ::part(label) {
    animation: none !important;
    transition: none !important;
    scroll-behavior: auto !important;
  }
}
