:where(.workbench) button {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0;
  border: 0;
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.workbench button:enabled:hover {
  filter: brightness(1.15);
}
.workbench button:enabled:active {
  opacity: 0.7;
}
.workbench button:disabled {
  opacity: 0.45;
  cursor: default;
}
.workbench :focus-visible,
.segments label:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.workbench a,
.link-button {
  color: var(--accent);
  text-decoration: none;
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 30px;
}
.row-label {
  flex: 1;
  white-space: nowrap;
}
.button-row {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-top: 4px;
}
.button {
  justify-content: center;
  height: 40px;
  padding: 0 14px;
  background: var(--border);
  font-family: Barlow-Bold, sans-serif;
}
.button.primary {
  background: var(--accent);
  color: var(--onAccent);
}
.copy-button {
  min-height: 28px;
  color: var(--secondary);
  font-size: 14px;
}

.row input[type='text'] {
  flex: 1;
  min-width: 0;
  height: 38px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  font: inherit;
}
.row input::placeholder {
  color: var(--muted);
}

.slider {
  display: grid;
  grid-template-columns: 60px 1fr 60px;
}
.slider input {
  min-width: 0;
  appearance: none;
  height: 24px;
  background: linear-gradient(var(--handle) 0 0) center / 100% 4px no-repeat;
  cursor: pointer;
}
.slider input::-webkit-slider-thumb {
  appearance: none;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: var(--accent);
}
.slider span {
  color: var(--secondary);
  text-align: right;
}

.row [role='switch'] {
  appearance: none;
  width: 40px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: var(--handle);
  cursor: pointer;
}
.row [role='switch']::before {
  content: '';
  display: block;
  width: 18px;
  height: 18px;
  margin: 3px;
  border-radius: 50%;
  background: var(--text);
  transition: translate 140ms;
}
.row [role='switch']:checked {
  background: var(--accent);
}
.row [role='switch']:checked::before {
  translate: 16px;
}

.segments {
  display: flex;
  padding: 2px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--background);
}
.segments label {
  position: relative;
  padding: 3px 12px;
  border-radius: 7px;
  color: var(--secondary);
  font:
    14px/20px Barlow-SemiBold,
    sans-serif;
}
.segments label:has(:checked) {
  background: var(--border);
  color: var(--text);
}
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
