import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

const LINE_SPACING = 6;

/** The diagonal lines that mark closed time. They fill a parent of the given size. */
export function Hatching({ width, height }: { width: number; height: number }) {
  const { colors } = useTheme();
  const lines = Array.from(
    { length: Math.ceil((width + height) / LINE_SPACING) },
    (_, index) => `M${index * LINE_SPACING} 0l${-height} ${height}`
  );

  return (
    <View className="bg-surfaceVariant" style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path d={lines.join('')} stroke={colors.outline} strokeOpacity={0.6} />
      </Svg>
    </View>
  );
}
