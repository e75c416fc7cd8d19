/* Aligns two conversations whose headings differ in height. */
.conversation {
  margin-top: auto;
}

/* The reversed direction keeps the scroll position at the newest message. */
.message-scroller {
  display: flex;
  flex-direction: column-reverse;
  height: 260px;
  overflow-y: auto;

  .tall-conversation & {
    height: max(260px, 100vh - 400px);
  }
}

@media (width < 600px) {
  .message-scroller:not(:has(.bubble)) {
    height: auto;
  }
}

.message-list {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.no-messages {
  padding: 24px 0;
  color: var(--on-surface-variant);
  text-align: center;

  &:has(~ .bubble) {
    display: none;
  }
}

.bubble {
  align-self: start;
  max-width: 85%;
  padding: 10px 14px;
  border-radius: 18px 18px 18px 6px;
  background: var(--surface-variant);

  &.outgoing {
    align-self: end;
    border-radius: 18px 18px 6px;
    background: var(--primary-container);
  }

  img {
    height: 160px;
    margin-bottom: 6px;
    border-radius: 12px;
    object-fit: cover;
  }
}

.composer {
  display: flex;
  align-items: end;
  gap: 8px;
}

.send-button,
.send-button:hover:not(:disabled) {
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
}

.quote {
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--surface-variant);
}
