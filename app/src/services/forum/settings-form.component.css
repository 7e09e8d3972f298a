.preview {
  border: 1px solid var(--rule);
  border-radius: var(--radius);
}
.swatch.pressed {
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
