import { createContext, use } from 'react';

import tokens from './tokens.json';

export const { typography, radii, shadows, durationsMs } = tokens;

type ColorScheme = keyof typeof tokens.colors;
export type Palette = typeof tokens.colors.light;
export type ColorName = keyof Palette;
export type TextVariant = keyof typeof typography;

/** The colour roles of chips, alerts and avatars: a text colour on its container colour. */
export const tones = {
  primary: { content: 'primary', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
  tertiary: { content: 'tertiary', container: 'tertiaryContainer' },
  neutral: { content: 'onSurfaceVariant', container: 'surfaceVariant' },
} as const satisfies Record<string, { content: ColorName; container: ColorName }>;

export type Tone = keyof typeof tones;

/** Plates and labels over photos keep these colours in both schemes. */
export const fixedColors = {
  dark: tokens.colors.light.onSurface,
  light: tokens.colors.light.surface,
};

export type Theme = { scheme: ColorScheme; colors: Palette; floatingShadow: string };

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: tokens.colors.light, floatingShadow: shadows.floating },
  dark: {
    scheme: 'dark',
    colors: tokens.colors.dark,
    // A shadow is invisible on a dark background, so floating elements get an outline too.
    floatingShadow: `0 0 0 1px ${tokens.colors.dark.outlineVariant}, ${shadows.floating}`,
  },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
