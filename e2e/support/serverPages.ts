import AxeBuilder from '@axe-core/playwright';

import { API_URL } from './api';

/** The context's locale overrides an Accept-Language header, so this sets Django's cookie. */
export function applyLanguage(page, language) {
  return page.context().addCookies([{ name: 'django_language', value: language, url: API_URL }]);
}

export async function applyTheme(page, theme) {
  await page.emulateMedia({ colorScheme: theme });
  // The console reads the system's theme only while it loads.
  await page.evaluate(
    (isDark) => document.documentElement.classList.toggle('dark', isDark),
    theme === 'dark'
  );
}

/** Wait until the open page has loaded its fonts and, in the console, its maps. */
export async function waitForServerPage(page) {
  await page.waitForFunction(
    () => document.fonts.status === 'loaded' && !document.querySelector('.map-placeholder')
  );
}

/** Return axe's violations on the open page, in both themes, as `theme: rule: element` lines. */
export async function findAccessibilityViolations(page) {
  await waitForServerPage(page);
  const lines = [];
  for (const theme of ['light', 'dark']) {
    await applyTheme(page, theme);
    // The frames hold the browser's own PDF viewer. Legacy mode opens no second page for a run.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ iframes: false });
    // A theme changes only colours, so the second run needs one rule.
    const { violations } = await (
      theme === 'dark' ? axe.withRules('color-contrast') : axe
    ).analyze();
    lines.push(
      ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${theme}: ${id}: ${html}`))
    );
  }
  return lines;
}

/** Return by how many pixels the open page is wider than the window. */
export function measureHorizontalOverflow(page) {
  return page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth);
}
