/* The page frame and the arrangement of its content. */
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
  .shell {
    display: block;
  }

  .shell > main {
    padding: 24px 16px;
    border-left: 0;
  }
}

@media (max-width: 700px) {
  .page-header h1 {
    font-size: 1.625rem;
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
