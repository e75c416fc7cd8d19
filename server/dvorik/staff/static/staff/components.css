.card {
  padding: clamp(16px, 4vw, 20px);
  border: 1px solid var(--outline-variant);
  border-radius: 20px;
  background: var(--surface);
}

summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-block: -10px;
  padding-block: 10px;

  &::after {
    flex: 0 0 20px;
    height: 20px;
    background: var(--chevron);
    content: '';
  }

  [open] > & {
    margin-bottom: 6px;
  }

  [open] > &::after {
    rotate: 180deg;
  }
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

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 1px solid var(--outline-variant);
  border-radius: 999px;
  background: var(--surface);
  color: var(--on-surface);

  &:hover:not(:disabled) {
    background: var(--surface-variant);
  }

  &:disabled {
    opacity: 0.4;
  }
}

kbd {
  flex: none;
  min-width: 20px;
  padding: 0 5px;
  border: 1px solid color-mix(in srgb, currentcolor 35%, transparent);
  border-radius: 6px;
  font: 600 0.6875rem / 18px var(--font-sans);
  text-align: center;

  button & {
    margin-left: 6px;
  }

  @media (width < 800px) or (pointer: coarse) {
    display: none;
  }
}

/* One click selects the whole value. */
.copyable {
  user-select: all;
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
  grid-template-columns: repeat(auto-fill, minmax(clamp(112px, 30vw, 140px), 1fr));
  gap: 16px;

  /* Keeps the values of a row aligned when one label wraps. */
  > div {
    display: grid;
    grid-row: span 2;
    grid-template-rows: subgrid;
    grid-template-columns: minmax(0, 1fr);
    row-gap: 0;
  }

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
  flex-wrap: wrap;
  gap: 2px 12px;
  padding: 8px 0;
  overflow-wrap: anywhere;

  & + li {
    border-top: 1px solid var(--outline-variant);
  }

  > .grow {
    flex-basis: 160px;
  }

  > .link:has(+ .chip) {
    flex: 1 1 112px;
  }
}

@media (width < 600px) {
  .rows li:has(.chip) > .grow {
    flex-basis: 100%;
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
  margin-left: auto;
  text-align: right;
}

