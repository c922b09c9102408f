body {
  background: #0b1224;
  color-scheme: dark;
}
/* A phone draws no focus ring or permanent scrollbar; each field shows focus with its border. */
input {
  outline: none;
}
* {
  scrollbar-width: none;
}

.workbench {
  flex: 1;
  display: flex;
  justify-content: center;
  min-width: 0;
  overflow: hidden;
  background: radial-gradient(circle at 28% 45%, var(--raised), var(--background) 55%);
  color: var(--text);
  font:
    15px/20px Barlow-Medium,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
.workbench > main {
  flex: 0 1 960px;
  display: flex;
  min-width: 0;
}
.workbench > aside {
  flex: none;
  display: grid;
  align-content: start;
  gap: 16px;
  width: 672px;
  /* Starts level with the top of an unscaled phone. */
  padding: max(16px, 50vh - 434px) 24px 16px 8px;
  overflow-y: auto;
  scrollbar-width: thin;
  scrollbar-color: var(--handle) transparent;
}
@media (width < 1140px) {
  .workbench > aside {
    width: 360px;
  }
}
@media (width < 1400px) {
  .workbench:has(.landscape) > aside {
    width: 360px;
  }
}
.workbench header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.workbench header .row-label {
  display: none;
}
.workbench .brand {
  flex: 1 1 260px;
}
.workbench h1 {
  margin: 0;
  font:
    24px/28px Barlow-Bold,
    sans-serif;
}

.phone {
  position: absolute;
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  overflow: hidden;
  border: 12px solid #02040a;
  border-radius: 52px;
  background: var(--background);
  box-shadow:
    0 0 0 2px var(--handle),
    0 32px 80px rgb(0 0 0 / 60%);
}
.phone iframe {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
}
.phone .status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  height: 36px;
  padding: 0 28px;
  font-family: Barlow-SemiBold, sans-serif;
}
.phone .status-bar > :last-child {
  display: flex;
  justify-content: end;
  gap: 2px;
}
.phone .camera {
  width: 14px;
  height: 14px;
  border-radius: 50%;
  background: #000;
  box-shadow: 0 0 0 2px var(--surface);
}
.phone.landscape .status-bar {
  height: 24px;
  padding: 0 40px;
}
.phone.landscape .camera {
  visibility: hidden;
}
.phone .home-bar {
  width: 112px;
  height: 4px;
  margin: 8px auto;
  border-radius: 2px;
  background: var(--secondary);
}
