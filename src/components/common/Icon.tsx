import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, useTheme } from '@/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For an icon within a line of small text. */
  scalesWithText?: boolean;
};

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'onSurface', scalesWithText = false }: IconProps) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={scalesWithText}
      maxFontSizeMultiplier={1.6}
    />
  );
}
