.table-card {
  padding: 0;
  overflow: clip;
}

.data-table {
  width: 100%;
  text-align: left;

  th,
  td {
    padding: 12px 20px;
  }

  /* These two columns hold users' texts. */
  td:nth-child(-n + 2) {
    min-width: 160px;
    overflow-wrap: anywhere;
  }

  th {
    color: var(--on-surface-variant);
    font-size: 0.8125rem;
    font-weight: 600;
  }

  tbody tr {
    position: relative;
    border-top: 1px solid var(--outline-variant);
  }

  tr:has(.row-link):is(:hover, :focus-within) {
    background: var(--background);
  }

  .row-link {
    scroll-margin: 80px;

    &:has(+ .chip) {
      margin-right: 6px;
    }
  }

  /* Makes the whole row the link's target. */
  .row-link::after {
    position: absolute;
    inset: 0;
    content: '';
  }
}

.row-link {
  font-weight: 700;

  &:hover {
    color: var(--primary);
  }
}

.tabs {
  display: flex;
  gap: 24px;
  padding: 0 20px;
  border-bottom: 1px solid var(--outline-variant);
  overflow-x: auto;

  a {
    outline-offset: -2px;
    padding: 16px 0 13px;
    border-bottom: 3px solid transparent;
    color: var(--on-surface-variant);
    font-weight: 600;
  }

  [aria-current] {
    border-color: var(--primary);
    color: var(--primary);
  }
}

.pagination {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 20px;
  border-top: 1px solid var(--outline-variant);
}

/* A row becomes a block: its first cell, any `full-line` cell, then the others on one line. */
@media (width < 600px) {
  .data-table {
    &,
    thead,
    tbody {
      display: block;
    }

    tr {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      justify-content: space-between;
      gap: 6px 12px;
      padding: 12px 16px;
    }

    :is(th, td:nth-child(n)) {
      min-width: 0;
      padding: 0;
    }

    td:first-child,
    td.full-line {
      width: 100%;
    }

    td:last-child {
      margin-left: auto;
    }

    td.full-line:has(.row-note) {
      display: flex;
      align-items: baseline;
      justify-content: space-between;
      gap: 12px;
    }

    &:not(.comparison) {
      thead,
      td:empty,
      .waiting-time {
        display: none;
      }

      tbody tr:first-child {
        border-top: 0;
      }
    }
  }

  .tabs {
    gap: 16px;
    padding: 0 16px;
  }
}
