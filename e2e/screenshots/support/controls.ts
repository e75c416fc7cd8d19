/** The last button with `name`, which is that of the topmost screen or sheet. */
export function getButton(page, name) {
  return page.getByRole('button', { name }).last();
}

export function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).last().waitFor();
}

export function goBack(page) {
  return page.getByRole('button', { name: 'Back', exact: true }).last().click();
}
