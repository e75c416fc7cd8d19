import path from 'node:path';

import { test } from '@playwright/test';
import sharp from 'sharp';

import { formatVariant } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const GAP = 12;

/** The topic is the name of the scenario's file. */
function getOutputPath(...segments) {
  return path.join(OUTPUT_DIRECTORY, path.basename(test.info().file, '.screens.ts'), ...segments);
}

/** Write `<topic>/<name>/<variant>.png` and return `{variant, image}`. */
export async function saveScreenshot(page, name, variant, options = {}) {
  const filePath = getOutputPath(name, `${formatVariant(variant)}.png`);
  return { variant, image: await page.screenshot({ ...options, path: filePath }) };
}

/** Write `<topic>/<name>.png`, with one line of screenshots for each element of `rows`. */
export async function saveContactSheet(name, rows) {
  const layers = [];
  let width = 0;
  let top = GAP;
  for (const row of rows) {
    let left = GAP;
    let rowHeight = 0;
    for (const { image } of row) {
      const size = await sharp(image).metadata();
      layers.push({ input: image, left, top });
      left += size.width + GAP;
      rowHeight = Math.max(rowHeight, size.height);
    }
    width = Math.max(width, left);
    top += rowHeight + GAP;
  }
  await sharp({ create: { width, height: top, channels: 3, background: 'gray' } })
    .composite(layers)
    .toFile(getOutputPath(`${name}.png`));
}

export function filterByViewport(screenshots, viewport) {
  return screenshots.filter(({ variant }) => variant.viewport === viewport);
}
