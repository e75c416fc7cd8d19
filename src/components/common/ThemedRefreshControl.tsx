import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme/theme';

/** Forwards every prop, because Android's `ScrollView` makes itself this element's child. */
export function ThemedRefreshControl(props: RefreshControlProps) {
  const { colors } = useTheme();

  return (
    <RefreshControl
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.onSurfaceVariant}
      {...props}
    />
  );
}
