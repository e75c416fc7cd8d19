.console {
  display: grid;
  grid-template-columns: 264px minmax(0, 1fr);
  min-height: 100vh;
}

.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  max-width: 1320px;
  margin: 0 auto;
  padding: 16px 32px;
}

.page {
  max-width: 1320px;
  margin: 0 auto;
  padding: 0 32px 48px;
}

#messages .notice,
.connection-notice {
  margin-bottom: 12px;
}

.page-heading {
  margin-bottom: 20px;
}

.page-title {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 12px;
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

  .card & {
    column-gap: 32px;
  }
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
  padding: 8px 14px;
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
  justify-content: end;
  max-width: none;
}

.sign-in {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 80vh;
  padding: 16px;

  .card {
    gap: 20px;
    width: min(420px, 100%);
    padding: clamp(20px, 6vw, 32px);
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

  .queue-description {
    display: none;
  }

  .top-bar,
  .page {
    padding-inline: 16px;
  }
}
