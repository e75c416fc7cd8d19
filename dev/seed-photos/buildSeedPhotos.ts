/** Renders variants of the sample pictures as `<space type>-<variant>.jpg`, unless they exist. */
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../server/data/demo/photos');
const SOURCE_FILES_BY_SPACE_TYPE = {
  open: 'courtyard.svg',
  covered: 'carport.svg',
  underground: 'underground.svg',
  garage: 'garage.svg',
};
const PHOTO_SIZE = { width: 960, height: 640 };

// `position` moves the crop from the left (0) to the right (1); `tint` multiplies the RGB channels.
// No variant is mirrored, because the pictures contain letters.
const VARIANTS = [
  { zoom: 1, position: 0.5, tint: [1, 1, 1] },
  { zoom: 1.3, position: 0, tint: [1.05, 0.97, 0.86] },
  { zoom: 1.3, position: 1, tint: [0.9, 0.97, 1.05] },
  { zoom: 1.55, position: 0.5, tint: [1.03, 1.03, 1.03] },
  { zoom: 1.12, position: 0.2, tint: [0.74, 0.76, 0.92] },
  { zoom: 1.12, position: 0.8, tint: [1.04, 0.9, 0.9] },
];

function renderVariant(sourceFile: string, variant: (typeof VARIANTS)[number]) {
  const width = Math.round(PHOTO_SIZE.width * variant.zoom);
  const height = Math.round(PHOTO_SIZE.height * variant.zoom);
  const left = Math.round((width - PHOTO_SIZE.width) * variant.position);
  const top = Math.round((height - PHOTO_SIZE.height) * 0.7);
  return sharp(path.join(__dirname, 'sources', sourceFile))
    .resize(width, height)
    .extract({ left, top, ...PHOTO_SIZE })
    .removeAlpha()
    .linear(variant.tint, [0, 0, 0]);
}

async function buildSeedPhotos() {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [spaceType, sourceFile] of Object.entries(SOURCE_FILES_BY_SPACE_TYPE)) {
    for (const [index, variant] of VARIANTS.entries()) {
      const outputFile = path.join(OUTPUT_DIRECTORY, `${spaceType}-${index}.jpg`);
      if (!existsSync(outputFile)) {
        await renderVariant(sourceFile, variant).jpeg({ quality: 88 }).toFile(outputFile);
      }
    }
  }
}

void buildSeedPhotos();
