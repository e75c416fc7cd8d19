.console {
  display: grid;
  grid-template-columns: 264px minmax(0, 1fr);
  min-height: 100vh;
}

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
  height: 100vh;
  padding: 16px 12px;
  overflow: auto;
  border-right: 1px solid var(--outline-variant);
  background: var(--surface);
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  padding: 0 10px 20px;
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
  min-height: 42px;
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
}

.sidebar-account {
  margin-top: auto;
  padding: 16px 12px 6px;
  border-top: 1px solid var(--outline-variant);
  font-weight: 700;
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  max-width: 1320px;
  margin: 0 auto;
  padding: 16px 32px;
}

.page {
  max-width: 1320px;
  margin: 0 auto;
  padding: 8px 32px 48px;
}

#messages .notice,
.connection-notice {
  margin-bottom: 20px;
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 24px;
}

.page-pretitle {
  margin-bottom: 4px;
  color: var(--on-surface-variant);
  font-weight: 600;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.narrow {
  max-width: 480px;
}

.detail {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 360px;
  align-items: start;
  gap: 16px;
}

.side-by-side {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(260px, 100%), 1fr));
  gap: 16px;
}

.queue-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
  gap: 16px;
}

.queue-card {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.queue-size {
  font-size: 2rem;
  font-weight: 700;
  line-height: 1;
}

.queue-oldest {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 60px;
  padding: 0 14px;
  border-radius: 14px;
  font-weight: 600;
}

a.queue-oldest {
  background: var(--surface-variant);

  &:hover {
    background: var(--primary-container);
  }
}

.sign-in-bar {
  max-width: none;
}

.sign-in {
  display: grid;
  place-items: center;
  min-height: 80vh;
  padding: 16px;

  .card {
    gap: 20px;
    width: min(420px, 100%);
    padding: 32px;
  }
}

/* Keeps the decision in view while the moderator scrolls through the evidence. */
@media (width >= 1150px) {
  .detail-side {
    position: sticky;
    top: 16px;
  }
}

@media (width < 1150px) {
  .detail {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 800px) {
  .console {
    display: block;
  }

  .sidebar {
    position: static;
    flex-direction: row;
    align-items: center;
    height: auto;
    padding: 8px;
    border-right: 0;
    white-space: nowrap;
  }

  .brand {
    padding-bottom: 0;
  }

  .nav-item {
    width: auto;
  }

  .sidebar-account {
    display: none;
  }

  .top-bar,
  .page {
    padding-inline: 16px;
  }
}
