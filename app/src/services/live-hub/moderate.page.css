.moderation {
  container-type: inline-size;
}
app-segments {
  flex: none;
}
.columns {
  display: flex;
  flex: 1;
  min-height: 0;
}
@container (width < 62rem) {
  .strip,
  section:not(.shown) {
    display: none;
  }
}
@container (width >= 62rem) {
  app-segments {
    display: none;
  }
  section + section {
    flex: 1.3;
    border-inline-start: 1px solid var(--rule);
  }
  section + [data-first] {
    flex: 1.7;
  }
}
