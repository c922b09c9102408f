/* The app's design tokens, element defaults and the page frame. */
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

.shell {
  display: grid;
  grid-template-columns: 264px minmax(0, 1fr);
  min-height: 100vh;
}

.shell > main {
  padding: 40px max(40px, (100% - 1120px) / 2);
  border-left: 1px solid var(--border);
}

.centred {
  max-width: 460px;
  margin: 0 auto;
  padding: 14vh 16px 24px;
}

.centred .brand {
  justify-content: center;
  margin-bottom: 8px;
}

.centred h1 {
  font-size: 1.75rem;
}

.sidebar {
  position: sticky;
  top: 0;
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  gap: 24px;
  height: 100vh;
  padding: 40px 16px 16px;
  overflow-y: auto;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 8px;
  color: var(--text);
  text-decoration: none;
}

.brand strong {
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1;
}

.brand small {
  font-size: 0.8125rem;
}

.sections {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

.sections a,
.viewer button {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  outline-offset: -2px;
  background: none;
  color: var(--secondary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.sections a:hover,
.viewer button:hover {
  background: var(--surface);
  color: var(--text);
}

.sections a[aria-current] {
  background: var(--accent-surface);
  color: var(--accent);
}

.viewer small {
  padding: 16px 16px 4px;
  overflow: hidden;
  border-top: 1px solid var(--border);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.page-header,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 16px;
}

.page-header {
  margin-bottom: 8px;
}

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  margin-top: -12px;
  font-weight: 600;
  text-decoration: none;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.narrow {
  max-width: 560px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}

.actions:empty {
  display: none;
}

.columns > .stack > .actions:last-child {
  margin-top: auto;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 380px), 1fr));
  gap: 16px;
}

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px;
}

@media (max-width: 1000px) {
  :root {
    --card-padding: 16px;
  }

  h1 {
    font-size: 1.75rem;
  }

  .shell {
    display: block;
  }

  .shell > main {
    padding: 24px 16px;
    border-left: 0;
  }

  .sidebar {
    position: static;
    grid-template: auto auto / minmax(0, 1fr) auto;
    gap: 8px 0;
    height: auto;
    padding: 12px 8px 8px;
    border-bottom: 1px solid var(--border);
  }

  .sections {
    grid-area: 2 / 1 / 3 / 3;
    flex-direction: row;
    overflow-x: auto;
  }

  .sections a {
    width: auto;
    gap: 8px;
  }

  .viewer small {
    display: none;
  }
}

@media (max-width: 700px) {
  .brand span {
    min-width: 0;
  }

  .brand small {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .viewer button {
    gap: 8px;
    padding: 0 8px;
  }

  .page-header .actions:not(:empty),
  .page-header .actions > * {
    display: flex;
    flex-grow: 1;
  }

  .page-header .button,
  .filters .button {
    flex-grow: 1;
  }

  .statistic strong {
    font-size: 2rem;
  }
}
