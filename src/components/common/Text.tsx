import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  maxFontScales,
  type TextVariant,
  typography,
  useTheme,
} from '@/theme/theme';

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName };

export function Text({ variant = 'body', color, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const defaultColor = variant === 'caption' ? 'onSurfaceVariant' : 'onSurface';

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typography[variant], { color: colors[color ?? defaultColor] }, style]}
      {...props}
    />
  );
}
