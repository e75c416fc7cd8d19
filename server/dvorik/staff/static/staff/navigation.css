.skip-link:not(:focus) {
  position: absolute;
  top: -100px;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 2px;
  width: auto;
  height: 100dvh;
  margin: 0;
  padding: 16px 12px;
  overflow: auto;
  border-right: 1px solid var(--outline-variant);
  background: var(--surface);
  color: inherit;
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  padding: 0 0 20px 10px;
  color: var(--on-surface-variant);
  font-size: 0.75rem;

  strong {
    display: block;
    color: var(--on-surface);
    font-size: 1.125rem;
    line-height: 1.1;
  }
}

.nav-item {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--on-surface-variant);
  font-weight: 600;

  &:hover {
    background: var(--surface-variant);
  }

  &[aria-current] {
    background: var(--primary-container);
    color: var(--primary);
  }
}

.badge {
  min-width: 22px;
  margin-left: auto;
  padding: 1px 7px;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 0.75rem;
  text-align: center;

  &:empty {
    display: none;
  }
}

.sidebar-account {
  margin-top: auto;
  padding: 16px 12px 6px;
  border-top: 1px solid var(--outline-variant);
  font-weight: 700;
}

.sidebar .preferences {
  justify-content: space-between;
  padding: 8px 8px 0;
}

.queue-navigation {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 4px;

  .link {
    display: flex;
    align-items: center;
    gap: 6px;
    min-height: 44px;
    margin-right: auto;
  }

  > span {
    flex: none;
  }
}

#shortcuts {
  width: min(420px, 100vw - 32px);
  margin: auto;
  color: inherit;
}

::backdrop {
  background: #0f172a80;
}

@media (width >= 800px) {
  .menu-button {
    display: none;
  }
}

@media (width < 800px) {
  .sidebar {
    position: fixed;
    width: min(300px, 100vw - 32px);

    &:not(:popover-open) {
      display: none;
    }
  }

  .shortcuts-button {
    display: none;
  }
}
