import { createContext, use } from 'react';

import tokens from './tokens.json';

export const { typography, radii, shadows, durationsMs } = tokens;

type ColorScheme = keyof typeof tokens.colors;
export type Palette = typeof tokens.colors.light;
export type ColorName = keyof Palette;
export type TextVariant = keyof typeof typography;

/** Body text follows the system font size to 200%. Headings grow less, as the system's own do. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.3,
  headline: 1.35,
  title: 1.5,
  subtitle: 1.8,
  body: 2,
  bodyBold: 2,
  label: 2,
  caption: 2,
  micro: 2,
};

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
