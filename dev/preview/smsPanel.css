.sms-sidebar {
  width: 280px;
  color: #0f172a;
  font: 15px/22px system-ui;
}

.sms-sidebar h2 {
  margin: 24px 0 6px;
  font: 700 17px/22px system-ui;
}

.sms-sidebar p {
  margin: 0;
}

/* The left inset keeps the back button visible. */
.sms-banner {
  position: fixed;
  inset: 8px 8px auto 56px;
  pointer-events: none;
}

.sms-message {
  padding: 8px 14px;
  border-radius: 16px;
  background: #334155;
  color: #ffffff;
  font: 14px/20px system-ui;
}

.sms-message small {
  display: block;
  color: #cbd5e1;
}
