import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { radii, useTheme } from '@/theme/theme';

/** The panel of the Space screen that overlaps the bottom edge of the photo. */
export function SpacePanel({ children }: PropsWithChildren) {
  const { colors, scheme } = useTheme();

  return (
    <View
      className="grow gap-4 rounded-t-sheet px-5 pb-6 pt-4"
      style={{
        marginTop: -radii.sheet,
        backgroundColor: scheme === 'light' ? colors.surface : colors.background,
      }}>
      {children}
    </View>
  );
}
