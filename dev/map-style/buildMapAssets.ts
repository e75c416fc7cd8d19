/** Regenerates the committed map styles, sprites and glyphs from the theme tokens and fonts. */
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { range } from 'fontnik';
import sharp from 'sharp';

import { buildMapStyle, type ThemeName } from './mapStyle';
import { drawSpriteIcons } from './spriteIcons';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../server/dvorik/places/map_assets');
const FONT_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/nunito/package.json'));
const FONT_FILES = {
  'Nunito Bold': '700Bold/Nunito_700Bold.ttf',
  'Nunito ExtraBold': '800ExtraBold/Nunito_800ExtraBold.ttf',
};
// Latin, Latin Extended, Cyrillic, punctuation with ₽, and letterlike symbols with №.
const GLYPH_RANGE_STARTS = [0, 256, 1024, 8192, 8448];
const ICON_GAP = 2;

async function writeAsset(relativePath: string, contents: Buffer | string) {
  const filePath = path.join(OUTPUT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, contents);
}

async function writeSprite(theme: ThemeName, pixelRatio: number) {
  const scale = (points: number) => points * pixelRatio;
  const index: Record<string, object> = {};
  let sheet = { width: 0, height: 0, markup: '' };

  for (const [name, icon] of Object.entries(drawSpriteIcons(theme))) {
    index[name] = {
      x: scale(sheet.width),
      y: 0,
      width: scale(icon.width),
      height: scale(icon.height),
      pixelRatio,
      stretchX: icon.stretchX?.map((zone) => zone.map(scale)),
      content: icon.content?.map(scale),
    };
    sheet = {
      width: sheet.width + icon.width + ICON_GAP,
      height: Math.max(sheet.height, icon.height),
      markup: `${sheet.markup}<g transform="translate(${sheet.width})">${icon.markup}</g>`,
    };
  }

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${sheet.width} ${sheet.height}"
    width="${scale(sheet.width)}" height="${scale(sheet.height)}">${sheet.markup}</svg>`;
  const basePath = `sprites/${theme}${pixelRatio === 1 ? '' : `@${pixelRatio}x`}`;
  await writeAsset(`${basePath}.png`, await sharp(Buffer.from(svg)).png().toBuffer());
  await writeAsset(`${basePath}.json`, `${JSON.stringify(index)}\n`);
}

async function writeGlyphs() {
  for (const [fontName, fontFile] of Object.entries(FONT_FILES)) {
    const font = await readFile(path.join(FONT_DIRECTORY, fontFile));
    for (const start of GLYPH_RANGE_STARTS) {
      const end = start + 255;
      const glyphs = await promisify(range)({ font, start, end });
      await writeAsset(`glyphs/${fontName}/${start}-${end}.pbf`, glyphs);
    }
  }
  await writeAsset('glyphs/OFL.txt', await readFile(path.join(FONT_DIRECTORY, 'LICENSE_FONT')));
}

async function buildMapAssets() {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const theme of ['light', 'dark'] as const) {
    await writeAsset(`styles/${theme}.json`, `${JSON.stringify(buildMapStyle(theme))}\n`);
    await writeSprite(theme, 1);
    await writeSprite(theme, 2);
  }
  await writeGlyphs();
}

void buildMapAssets();
