import { filterByViewport, saveContactSheet, saveScreenshot } from './output';
import { scaleText, setFontScale } from './textScale';
import { combineVariants, DEFAULT_VARIANT, PHONE, SMALL_PHONE } from './variants';

const LARGE_TEXT = { ...DEFAULT_VARIANT, theme: 'dark', language: 'ru', textScale: 2 };
const VARIANTS = [...combineVariants([PHONE, SMALL_PHONE]), LARGE_TEXT];
const FULL_LENGTH_VARIANTS = [
  LARGE_TEXT,
  { ...DEFAULT_VARIANT, theme: 'dark', language: 'ru', viewport: SMALL_PHONE },
  DEFAULT_VARIANT,
];
const MAX_FULL_LENGTH = 2400;
const LAYOUT_DELAY_MS = 150;
const MAP_TIMEOUT_MS = 5000;
const HIDE_SMS_BANNER = '.sms-banner { display: none }';

function setBrowserLanguage(language) {
  Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
  dispatchEvent(new Event('languagechange'));
}

function waitForFrames() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}

function areVisibleMapsDrawn() {
  const containers = [...document.querySelectorAll('[data-testid=map]')];
  return containers.every(({ clientWidth, map }) => clientWidth === 0 || map.loaded());
}

/** Return by how many pixels the longest scroll view exceeds its frame. */
function measureOverflow() {
  const overflows = [...document.querySelectorAll('div')]
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

async function applyVariant(page, { language, theme, viewport, textScale }, readyLocator) {
  await page.emulateMedia({ colorScheme: theme });
  // react-native-web misses a change of theme in a frame in which the app also re-renders.
  await page.evaluate(waitForFrames);
  await page.setViewportSize(viewport);
  await page.evaluate(setBrowserLanguage, language);
  await page.evaluate(setFontScale, textScale);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  // An offline map never finishes loading, and is captured as it is.
  await page
    .waitForFunction(areVisibleMapsDrawn, null, { timeout: MAP_TIMEOUT_MS })
    .catch(() => {});
  await readyLocator?.waitFor();
  await page.evaluate(scaleText, textScale);
  if (textScale !== 1) {
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
}

async function captureVariant(page, name, variant, readyLocator) {
  await applyVariant(page, variant, readyLocator);
  return saveScreenshot(page, name, variant, { style: HIDE_SMS_BANNER });
}

async function captureFullLength(page, name, variant) {
  await applyVariant(page, variant);
  const overflow = await page.evaluate(measureOverflow);
  const height = Math.min(variant.viewport.height + overflow, MAX_FULL_LENGTH);
  return captureVariant(page, name, { ...variant, viewport: { ...variant.viewport, height } });
}

/**
 * Capture the app's current state in every variant, then restore the default one.
 *
 * `isScrollable` adds the sheet `<name>-full.png`, with viewports as tall as the content.
 * `readyLocator` is awaited in each variant, for a state that a resize reloads.
 */
export async function captureScreen(page, name, { isScrollable = false, readyLocator } = {}) {
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  const screenshots = [];
  for (const variant of VARIANTS) {
    screenshots.push(await captureVariant(page, name, variant, readyLocator));
  }
  await saveContactSheet(name, [
    filterByViewport(screenshots, PHONE),
    filterByViewport(screenshots, SMALL_PHONE),
  ]);

  if (isScrollable) {
    const fullLengthScreenshots = [];
    for (const variant of FULL_LENGTH_VARIANTS) {
      fullLengthScreenshots.push(await captureFullLength(page, name, variant));
    }
    await saveContactSheet(`${name}-full`, [fullLengthScreenshots]);
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
