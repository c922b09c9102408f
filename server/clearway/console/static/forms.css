/* Buttons, fields and dialogs. */
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 20px;
  border: 1px solid transparent;
  border-radius: 16px;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.button:hover {
  filter: brightness(1.15);
}

.button:active {
  filter: brightness(0.9);
}

.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}

.button.secondary {
  border-color: var(--border);
  background: var(--raised);
  color: var(--text);
}

.button.danger {
  border-color: var(--danger);
  background: none;
  color: var(--danger);
}

input:not([type='radio'], [type='checkbox']),
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  outline-offset: -1px;
  background: var(--background);
  color: var(--text);
  font: inherit;
}

select {
  padding-right: 44px;
  background: var(--background) url('chevron-down.svg') right 12px center / 22px no-repeat;
  appearance: none;
}

::placeholder {
  color: var(--muted);
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 8px;
}

.field input[type='file'] {
  padding: 16px;
  border-style: dashed;
  color: var(--secondary);
  cursor: pointer;
}

::file-selector-button {
  min-height: 44px;
  margin-right: 16px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--raised);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.field [aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  display: flex;
  gap: 8px;
  color: var(--danger);
  font-size: 0.875rem;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
  max-width: 480px;
}

.filters .field {
  flex: 1 1 150px;
}

fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.choice {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-surface);
}

.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  padding: 3px;
  border: 2px solid var(--control-border);
  border-radius: 50%;
  appearance: none;
}

.choice input:checked {
  border-color: var(--accent);
  background: var(--accent) content-box;
}

.choice input[type='checkbox'] {
  border-radius: 6px;
}

.choice input[type='checkbox']:checked {
  background: var(--accent) url('tick.svg') center / contain no-repeat;
}

.search {
  position: relative;
  flex: 0 1 320px;
}

.search input[type='search'] {
  min-height: 52px;
  padding-left: 48px;
  border-radius: 26px;
  background: var(--surface);
}

.search button {
  position: absolute;
  inset: 2px auto 2px 2px;
  display: grid;
  place-items: center;
  width: 48px;
  border: 0;
  border-radius: 24px;
  background: none;
  color: var(--accent);
  font: inherit;
  cursor: pointer;
}

dialog {
  width: 440px;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  color: var(--text);
  text-align: left;
  white-space: normal;
}

dialog::backdrop {
  background: rgb(0 8 20 / 75%);
}

dialog h2 {
  font-size: 1.5rem;
  line-height: 1.2;
}

dialog .actions {
  justify-content: end;
  margin-top: 8px;
}

@media (max-width: 700px) {
  .search {
    flex-grow: 1;
  }
}
