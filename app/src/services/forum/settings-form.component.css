.preview {
  border: 1px solid var(--rule);
  border-radius: var(--radius);
}
.swatch[aria-pressed='true'] {
  box-shadow:
    0 0 0 2px var(--ground),
    0 0 0 4px var(--ink);
}
input[type='color'] {
  width: 64px;
  height: var(--target);
  padding: var(--s1);
  cursor: pointer;
}
app-submit {
  position: sticky;
  bottom: 0;
  z-index: 3;
  padding-block: var(--s2);
  border-top: 1px solid var(--rule);
  background: var(--ground);
}
:is(input, textarea, button) {
  scroll-margin-bottom: 48px;
}
