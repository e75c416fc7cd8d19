import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { durationsMs, radii, useTheme } from '@/theme/theme';

// The library's own background and handle present themselves to screen readers, in English only.
function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps) {
  return <View pointerEvents={pointerEvents} style={style} />;
}

function SheetHandle() {
  return (
    <View className="items-center p-2.5">
      <View className="h-1 w-10 rounded-full bg-outline opacity-50" />
    </View>
  );
}

/** The props that give a `BottomSheet` the app's look and motion. */
export function useSheetAppearance() {
  const { colors, floatingShadow } = useTheme();

  return {
    animationConfigs: { duration: durationsMs.sheet },
    backgroundComponent: SheetBackground,
    backgroundStyle: {
      backgroundColor: colors.surface,
      borderRadius: radii.sheet,
      borderBottomLeftRadius: 0,
      borderBottomRightRadius: 0,
      boxShadow: floatingShadow,
    },
    handleComponent: SheetHandle,
  };
}
