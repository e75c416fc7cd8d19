/* A phone draws no focus ring inside a text field; the field's border shows the focus. */
input,
textarea {
  outline: none;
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
[role='dialog'] > div {
  overflow: clip !important;
}
