import { Platform, type TextInputProps } from 'react-native';

import { maxFontScales, type TextVariant, typography, useTheme } from '@/theme/theme';

// Android paints `selectionColor` behind the selected text without making it translucent.
const SELECTION_ALPHA = Platform.select({ android: '55', default: '' });

/** The props that give a `TextInput` the app's typeface and colours. */
export function useInputAppearance(variant: TextVariant = 'body') {
  const { colors, scheme } = useTheme();
  const { fontFamily, fontSize } = typography[variant];

  return {
    cursorColor: colors.primary,
    keyboardAppearance: scheme,
    maxFontSizeMultiplier: maxFontScales[variant],
    placeholderTextColor: colors.onSurfaceVariant,
    selectionColor: colors.primary + SELECTION_ALPHA,
    selectionHandleColor: colors.primary,
    style: { fontFamily, fontSize, color: colors.onSurface },
  } satisfies TextInputProps;
}
