import { View } from 'react-native';

import { useTheme } from '@/theme/theme';

const BAR_WIDTH = 6;

type DailyChartProps = { amounts: number[]; height: number; className?: string };

/** One bar a day, scaled to the largest amount. The figures beside it serve screen readers. */
export function DailyChart({ amounts, height, className = '' }: DailyChartProps) {
  const { colors } = useTheme();
  const largestAmount = Math.max(1, ...amounts);

  return (
    <View aria-hidden className={`flex-row items-end ${className}`} style={{ height }}>
      {amounts.map((amount, index) => (
        <View key={index} className="flex-1 items-center">
          <View
            className="rounded-full"
            style={{
              width: BAR_WIDTH,
              height: BAR_WIDTH + ((height - BAR_WIDTH) * amount) / largestAmount,
              backgroundColor: amount > 0 ? colors.primary : colors.primaryContainer,
            }}
          />
        </View>
      ))}
    </View>
  );
}
