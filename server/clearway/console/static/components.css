/* Cards, badges and the other parts that display data. A tone class sets a part's colour. */
.tone-neutral {
  --tone: var(--secondary);
}

.tone-accent {
  --tone: var(--accent);
}

.tone-success {
  --tone: var(--success);
}

.tone-warning {
  --tone: var(--warning);
}

.tone-danger {
  --tone: var(--danger);
}

.icon {
  flex: none;
  width: 1.375em;
  height: 1.375em;
  fill: currentColor;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  border-radius: 0.75em;
  background: var(--raised);
  color: var(--tone, var(--accent));
  font-weight: 700;
}

.card {
  padding: var(--card-padding);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.card-header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 12px;
  padding: 0;
}

.stack > .card-header {
  margin-bottom: 0;
}

.card-header a {
  font-weight: 600;
  text-decoration: none;
}

.statistic {
  display: flex;
  flex-direction: column;
  gap: 8px;
  color: var(--secondary);
}

.statistic h2 {
  display: flex;
  align-items: center;
  gap: 8px;
}

.statistic strong {
  margin-right: 4px;
  color: var(--tone, var(--text));
  font-size: 2.5rem;
  font-weight: 700;
  line-height: 1.2;
}

.statistic small {
  margin-top: auto;
}

.statistic h2,
.field > label,
th {
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--tone);
}

progress::-moz-progress-bar {
  background: var(--tone);
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--tone) 12%, var(--surface));
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.alert {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 40%, var(--background));
  border-radius: 12px;
  background: color-mix(in srgb, var(--tone) 10%, var(--background));
}

.alert .icon {
  color: var(--tone);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 40px 16px;
  text-align: center;
}

.empty-state .icon-tile {
  margin-bottom: 8px;
  font-size: 1.5rem;
}

.empty-state p {
  max-width: 420px;
}

.empty-state .actions {
  justify-content: center;
  margin-top: 12px;
}

.rows {
  margin: 0 0 -12px;
  padding: 0;
  list-style: none;
}

.rows li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 0;
  border-top: 1px solid var(--border);
}

.tabs {
  display: flex;
  max-width: 100%;
  padding: 3px;
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 16px;
}

.tabs a {
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 12px;
  outline-offset: -2px;
  color: var(--secondary);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.tabs a:hover {
  color: var(--text);
}

.tabs a[aria-current] {
  background: var(--raised);
  color: var(--text);
}

.pagination {
  display: flex;
  align-items: center;
  gap: 12px;
}

.pagination p {
  margin-right: auto;
}

@media (max-width: 700px) {
  .tabs {
    width: 100%;
    font-size: 0.875rem;
  }

  .tabs a {
    flex: auto;
    padding: 0 8px;
  }
}
