import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme';

type ScreenProps = PropsWithChildren<{
  /** White in the light scheme, for forms and reading. */
  isPlain?: boolean;
  /** Lets a map or a photo extend under the status bar. */
  isEdgeToEdge?: boolean;
}>;

export function Screen({ isPlain, isEdgeToEdge, children }: ScreenProps) {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const backgroundColor = isPlain && scheme === 'light' ? colors.surface : colors.background;

  return (
    <View className="flex-1" style={{ backgroundColor, paddingTop: isEdgeToEdge ? 0 : insets.top }}>
      {children}
    </View>
  );
}
