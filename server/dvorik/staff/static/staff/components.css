.card {
  padding: 20px;
  border: 1px solid var(--outline-variant);
  border-radius: 20px;
  background: var(--surface);
}

details.card[open] summary {
  margin-bottom: 16px;
}

.table-card {
  padding: 0;
  overflow-x: auto;
}

.link {
  color: var(--primary);
  font-weight: 600;

  &:hover,
  .notice & {
    text-decoration: underline;
  }

  .notice & {
    color: inherit;
  }
}

.chip {
  display: inline-block;
  flex: none;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.25rem;
  white-space: nowrap;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 14px;
  font-weight: 500;
  overflow-wrap: anywhere;
}

.icon-tile,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 14px;
}

.avatar {
  border-radius: 999px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 1rem;
  font-weight: 700;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 56px 20px;
  text-align: center;
}

.user-text {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(140px, 1fr));
  gap: 16px;

  .wide {
    grid-column: 1 / -1;
  }

  dt {
    color: var(--on-surface-variant);
    font-size: 0.8125rem;
  }

  dd {
    font-weight: 500;
  }
}

.rows li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 8px 0;
  overflow-wrap: anywhere;

  & + li {
    border-top: 1px solid var(--outline-variant);
  }

  > .row-note {
    flex: none;
  }
}

.row-note {
  color: var(--on-surface-variant);
  font-size: 0.75rem;
  font-weight: 400;
}

.amount {
  flex: none;
  min-width: 80px;
  text-align: right;
}

.data-table {
  width: 100%;
  text-align: left;

  th,
  td {
    padding: 12px 20px;
  }

  td:first-child {
    min-width: 200px;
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

  tr:has(.row-link):hover {
    background: var(--background);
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
  white-space: nowrap;

  a {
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
  padding: 14px 20px;
  border-top: 1px solid var(--outline-variant);
}

@media (width < 800px) {
  .data-table {
    :is(th, td) {
      padding-inline: 10px;
    }

    td:first-child {
      min-width: 140px;
    }
  }
}
