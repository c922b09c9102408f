@font-face {
  font-family: Barlow;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/barlow-latin-ext-500-normal.woff2');
  unicode-range: U+100-2BA, U+1E80-1EF9;
}

@font-face {
  font-family: Barlow;
  font-weight: 500;
  font-display: swap;
  src: url('fonts/barlow-latin-500-normal.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2010-2215;
}

@font-face {
  font-family: Barlow;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/barlow-latin-ext-600-normal.woff2');
  unicode-range: U+100-2BA, U+1E80-1EF9;
}

@font-face {
  font-family: Barlow;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/barlow-latin-600-normal.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2010-2215;
}

@font-face {
  font-family: Barlow;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/barlow-latin-ext-700-normal.woff2');
  unicode-range: U+100-2BA, U+1E80-1EF9;
}

@font-face {
  font-family: Barlow;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/barlow-latin-700-normal.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2010-2215;
}
