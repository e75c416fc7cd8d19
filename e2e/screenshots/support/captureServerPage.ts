import { filterByViewport, saveContactSheet, saveScreenshot } from './output';
import { combineVariants, PHONE, SMALL_PHONE } from './variants';

/**
 * Capture a page that the server renders, in every variant.
 *
 * `openPage` receives the language and brings `page` to the state, because a change of language
 * takes a new request.
 */
export async function captureServerPage(page, name, openPage, viewports = [PHONE, SMALL_PHONE]) {
  const screenshots = [];
  for (const language of ['ru', 'en']) {
    await page.setExtraHTTPHeaders({ 'Accept-Language': language });
    await openPage(language);
    const variants = combineVariants(viewports).filter((variant) => variant.language === language);
    for (const variant of variants) {
      await page.emulateMedia({ colorScheme: variant.theme });
      await page.setViewportSize(variant.viewport);
      screenshots.push(await saveScreenshot(page, name, variant, { animations: 'disabled' }));
    }
  }
  await saveContactSheet(
    name,
    viewports.map((viewport) => filterByViewport(screenshots, viewport))
  );
}
