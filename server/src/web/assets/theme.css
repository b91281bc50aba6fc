@font-face {
  font-family: 'Instrument Sans';
  font-weight: 400 700;
  font-display: swap;
  src: url('/assets/latin.woff2') format('woff2');
}

@font-face {
  font-family: 'Instrument Sans';
  font-weight: 400 700;
  font-display: swap;
  src: url('/assets/latin-ext.woff2') format('woff2');
  unicode-range: U+100-130, U+132-151, U+154-237, U+1E00-1EFF;
}

:root {
  color-scheme: light dark;
  --background: light-dark(#fcfaf0, #0f1826);
  --surface: light-dark(#ffffff, #182437);
  --surface-variant: light-dark(#f2eedd, #213049);
  --text: light-dark(#19283f, #f3efdf);
  --text-secondary: light-dark(#5a6473, #a3adbc);
  --divider: light-dark(#e4dfca, #2a3a54);
  --outline: light-dark(#8a8878, #6b7990);
  --primary: light-dark(#19283f, #e3c878);
  --on-primary: light-dark(#e3c878, #19283f);
  --accent-text: light-dark(#7d6420, #e3c878);
  --accent-decoration: #a98d3c;
  --error: light-dark(#b3372b, #ff9a8d);
  --error-tint: light-dark(#f4dfd3, #4a2a22);
  --on-error-tint: light-dark(#8a3f24, #f4dfd3);
  --highlight: light-dark(#f3e8c4, #4a4223);
  --panel: light-dark(#19283f, #263755);
  --on-panel: #e3c878;
}

/* A collection's colour: the light and the dark half of its pair. */
.sage {
  --light: #dce8dc;
  --dark: #2f5d46;
}
.terracotta {
  --light: #f4dfd3;
  --dark: #8a3f24;
}
.blue {
  --light: #dce5f2;
  --dark: #2b4c7e;
}
.plum {
  --light: #ebddea;
  --dark: #663a66;
}
.ochre {
  --light: #f3e8c4;
  --dark: #6e5611;
}
.teal {
  --light: #d6e9e8;
  --dark: #1f5c61;
}

.glyph,
.chip[aria-current='true'] {
  background: light-dark(var(--light), var(--dark));
  color: light-dark(var(--dark), var(--light));
}
