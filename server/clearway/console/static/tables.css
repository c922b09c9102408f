/* Tables. On a narrow screen each row becomes a block. */
table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 12px;
  text-align: left;
}

th {
  white-space: nowrap;
}

tbody tr {
  border-top: 1px solid var(--border);
}

.row-actions {
  text-align: right;
}

.card:has(> table) {
  overflow: hidden;
}

.card > table {
  width: calc(100% + 2 * var(--card-padding));
  margin-inline: calc(-1 * var(--card-padding));
}

.card > table:first-child {
  margin-top: calc(4px - var(--card-padding));
}

.card > table:last-child {
  margin-bottom: calc(-1 * var(--card-padding));
}

.linked-row {
  position: relative;
}

.linked-row:hover {
  background: color-mix(in srgb, var(--raised) 60%, var(--surface));
}

.linked-row a {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  text-decoration: none;
}

.linked-row a::after {
  position: absolute;
  inset: 0;
  content: '';
}

@media (min-width: 701px) {
  th:first-child {
    min-width: 12rem;
  }

  td:not(:first-child) {
    max-width: 20rem;
  }

  .card > table tr > :first-child {
    padding-left: var(--card-padding);
  }

  .card > table tr > :last-child {
    padding-right: var(--card-padding);
  }
}

@media (max-width: 700px) {
  thead {
    display: none;
  }

  tbody tr {
    display: grid;
    gap: 8px;
    padding: 16px;
  }

  .card > table:first-child tbody tr:first-child {
    border-top: 0;
  }

  td {
    padding: 0;
  }

  td[data-label] {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    text-align: right;
  }

  td[data-label]::before {
    flex: none;
    color: var(--muted);
    content: attr(data-label);
  }

  tr td:empty {
    display: none;
  }

  .row-actions {
    text-align: left;
  }
}
