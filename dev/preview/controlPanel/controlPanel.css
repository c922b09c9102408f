#control-panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 12px;
}
.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.section {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--surface);
}
.section:last-child {
  flex-grow: 1;
}
.section h2 {
  margin: 0;
  color: var(--muted);
  font:
    13px/20px Barlow-SemiBold,
    sans-serif;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.hint,
.shared-text {
  margin: 0;
  font-size: 14px;
  line-height: 19px;
  white-space: pre-line;
}
.hint {
  color: var(--secondary);
}
.hint.problem {
  color: var(--exemption);
}
.email-code {
  display: grid;
  place-items: center;
  height: 56px;
  margin: 4px 0;
  border-radius: 12px;
  background: var(--background);
  color: var(--muted);
}
.email-code .copy-button {
  color: var(--accent);
  font:
    32px/40px Barlow-Bold,
    sans-serif;
  letter-spacing: 6px;
}
.trips {
  display: grid;
  margin: 0 -8px;
}
.trips button {
  gap: 12px;
  min-height: 41px;
  padding: 0 8px;
  text-align: left;
}
.trips button:enabled:hover {
  background: var(--raised);
}
.utterances {
  display: grid;
  gap: 4px;
  margin: 0;
  padding: 0;
  list-style: none;
  font-size: 14px;
  line-height: 19px;
}
.utterances li + li {
  color: var(--muted);
}
