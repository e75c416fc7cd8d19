import { durationsMs, radii, useTheme } from '@/theme/theme';

/** The props that give a `BottomSheet` the app's look and motion. */
export function useSheetAppearance() {
  const { colors, floatingShadow } = useTheme();

  return {
    animationConfigs: { duration: durationsMs.sheet },
    backgroundStyle: {
      backgroundColor: colors.surface,
      borderRadius: radii.sheet,
      borderBottomLeftRadius: 0,
      borderBottomRightRadius: 0,
      boxShadow: floatingShadow,
    },
    handleIndicatorStyle: { width: 40, backgroundColor: colors.outline, opacity: 0.5 },
  };
}
