import { applyLanguage, applyTheme, waitForServerPage } from '../../support/serverPages';

import { filterByViewport, saveContactSheet, saveScreenshot } from './output';
import { combineVariants, PHONE, SMALL_PHONE } from './variants';

/**
 * Capture a page that the server renders, in every variant.
 *
 * `openPage` receives the language and brings `page` to the state, because a change of language
 * takes a new request.
 */
export async function captureServerPage(
  page,
  name,
  openPage,
  { viewports = [PHONE, SMALL_PHONE], fullPage = true } = {}
) {
  const screenshots = [];
  for (const language of ['en', 'ru']) {
    await applyLanguage(page, language);
    await openPage(language);
    await waitForServerPage(page);
    const variants = combineVariants(viewports).filter((variant) => variant.language === language);
    for (const variant of variants) {
      await applyTheme(page, variant.theme);
      await page.setViewportSize(variant.viewport);
      screenshots.push(
        await saveScreenshot(page, name, variant, { animations: 'disabled', fullPage })
      );
    }
  }
  await saveContactSheet(
    name,
    viewports.map((viewport) => filterByViewport(screenshots, viewport))
  );
}
