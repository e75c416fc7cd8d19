/** Open the app at `path`, signed in as `account`. A later reload keeps what the app stored. */
export async function openApp(page, account, path = '/') {
  const state = { session: { token: account.token, userId: account.user.id }, signOutReason: null };
  await page.addInitScript(
    (storedSession) => {
      if (!localStorage.getItem('dvorik.session')) {
        localStorage.setItem('dvorik.session', storedSession);
      }
    },
    JSON.stringify({ state, version: 1 })
  );
  await page.goto(path);
}
