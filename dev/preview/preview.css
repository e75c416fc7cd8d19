/* A phone draws no focus ring inside a text field; the field's border shows the focus. */
input,
textarea {
  outline: none;
}

/* On a phone, a multiline field grows with its text. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}

.preview-desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #e0e7ef;
}

.preview-phone {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 6px solid #0f172a;
  border-radius: 32px;
}

/* A browser scrolls a sheet's container to reveal a field that gets the focus while it slides in. */
[role='dialog'] > div > div > div {
  overflow: clip !important;
}

.preview-browser {
  display: grid;
  grid-template-rows: 44px 1fr;
  width: 100vw;
  max-width: none;
  height: 100vh;
  max-height: none;
  margin: 0;
  color-scheme: light dark;
}

.preview-browser,
.preview-browser > * {
  padding: 0;
  border: 0;
  outline: none;
}

.preview-browser > * {
  width: 100%;
  height: 100%;
  font: 14px system-ui;
  cursor: pointer;
}
