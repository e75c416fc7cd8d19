import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';

/** Fills its parent with the blue-to-mint gradient. Content on it uses `onGradient`. */
export function BrandGradient({ borderRadius }: { borderRadius?: number }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
