/* The brand, the section links and the signed-in administrator. */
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

@media (max-width: 1000px) {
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
    display: grid;
    grid-template-columns: repeat(6, 1fr);
  }

  .sections a {
    flex-direction: column;
    justify-content: center;
    gap: 0;
    padding: 4px 0;
    font-size: 0.875rem;
  }

  .viewer small {
    display: none;
  }
}

@media (max-width: 700px) {
  .sections {
    grid-template-columns: repeat(3, 1fr);
  }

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
}
