/* The app's design tokens, element defaults and text utilities. */
:root {
  color-scheme: dark;
  --background: #0b1224;
  --surface: #16213e;
  --raised: #1e2b50;
  --border: #2a3558;
  --control-border: #6676a6;
  --text: #fff;
  --secondary: #aab4d4;
  --muted: #8e9ac0;
  --accent: #13bdff;
  --on-accent: #00131f;
  --accent-surface: #0f2c48;
  --warning: #ffb020;
  --success: #4ce88f;
  --danger: #ff6b61;
  --card-padding: 24px;
}

*,
::before {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.4 Barlow,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

h1,
h2,
h3,
p {
  margin: 0;
}

h1 {
  font-size: 2rem;
  line-height: 1.2;
}

h1 + p {
  margin-top: 4px;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

small {
  display: block;
  color: var(--secondary);
  font-size: 0.875rem;
}

a {
  color: var(--accent);
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

.muted {
  color: var(--secondary);
}

.nowrap {
  white-space: nowrap;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.skip-link {
  position: fixed;
  z-index: 1;
  padding: 12px 16px;
  background: var(--raised);
}

@media (max-width: 1000px) {
  :root {
    --card-padding: 16px;
  }

  h1 {
    font-size: 1.75rem;
  }
}
