import tokens from '../../src/theme/tokens.json';

import type { ThemeName } from './mapStyle';

/** An SVG fragment with its size in points. Stretchable icons also state their text box. */
type SpriteIcon = {
  width: number;
  height: number;
  markup: string;
  stretchX?: [start: number, end: number][];
  content?: [left: number, top: number, right: number, bottom: number];
};

type PinOptions = { height: number; padding: number; fill: string; stroke?: string };

// Room around a pin for its shadow and pointer. Equal on all sides, so the pill stays centred.
const PIN_MARGIN = 10;
const STRETCH_WIDTH = 2;
const POINTER_CLEARANCE = 7;
const SHADOW_FILTER = `<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
  <feDropShadow dx="0" dy="1" stdDeviation="2" flood-color="#0F172A" flood-opacity="0.24"/></filter>`;

function drawPin({ height, padding, fill, stroke }: PinOptions, hasPointer = false): SpriteIcon {
  const radius = height / 2;
  const clearance = hasPointer ? POINTER_CLEARANCE : 0;
  const centerX = PIN_MARGIN + radius + STRETCH_WIDTH + clearance;
  const width = centerX * 2;
  const bottom = PIN_MARGIN + height;
  const pill = `<rect x="${PIN_MARGIN}" y="${PIN_MARGIN}" width="${width - 2 * PIN_MARGIN}"
    height="${height}" rx="${radius}"/>`;
  const pointer = `<path d="M${centerX - 7} ${bottom - 0.5}l5.6 6.2q1.4 1.4 2.8 0l5.6-6.2z"/>`;
  const outline = stroke ? `stroke="${stroke}"` : 'filter="url(#shadow)"';
  return {
    width,
    height: bottom + PIN_MARGIN,
    markup: `${SHADOW_FILTER}<g fill="${fill}" ${outline}>${pill}${hasPointer ? pointer : ''}</g>`,
    // One zone on each side of the centre, so the pointer keeps its shape and position.
    stretchX: [
      [centerX - clearance - STRETCH_WIDTH, centerX - clearance],
      [centerX + clearance, centerX + clearance + STRETCH_WIDTH],
    ],
    content: [PIN_MARGIN + padding, 0, width - PIN_MARGIN - padding, bottom + PIN_MARGIN],
  };
}

function drawBolt(fill: string): SpriteIcon {
  const markup = `<path d="M6 1 1 8h3.4L3.5 13 9 5.8H5.4z" fill="${fill}" stroke="${fill}"
    stroke-linejoin="round"/>`;
  return { width: 14, height: 14, markup };
}

function drawStation(fill: string, glyphFill: string): SpriteIcon {
  const markup = `<circle cx="10" cy="10" r="9" fill="${fill}"/>
    <rect x="6" y="4.5" width="8" height="9" rx="2" fill="${glyphFill}"/>
    <path d="M7.2 6.2h5.6v3H7.2z" fill="${fill}"/>
    <path d="m8 13-1.2 2.2M12 13l1.2 2.2" stroke="${glyphFill}" stroke-linecap="round"/>`;
  return { width: 20, height: 20, markup };
}

export function drawSpriteIcons(theme: ThemeName): Record<string, SpriteIcon> {
  const colors = tokens.colors[theme];
  const pinSize = { height: 30, padding: 10 };
  return {
    pin: drawPin({
      ...pinSize,
      fill: colors.surface,
      stroke: theme === 'dark' ? colors.outline : undefined,
    }),
    'pin-selected': drawPin({ height: 38, padding: 14, fill: colors.inverseSurface }, true),
    'pin-offline': drawPin({ ...pinSize, fill: colors.outlineVariant, stroke: colors.outline }),
    'pin-ev': drawBolt(colors.primary),
    'pin-ev-selected': drawBolt(colors.inversePrimary),
    'pin-ev-offline': drawBolt(colors.onSurfaceVariant),
    station: drawStation(colors.outline, colors.surface),
  };
}
