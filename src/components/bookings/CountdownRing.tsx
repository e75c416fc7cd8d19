import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/common';
import { useNow } from '@/hooks/common/useNow';
import { type Tone, tones, useTheme } from '@/theme/theme';
import { formatCountdown, formatDuration, HOUR_MS } from '@/utils/time';

export const RING_SIZE = 88;
const STROKE_WIDTH = 7;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

type CountdownRingProps = {
  deadline: string;
  /** The time that a full ring stands for. */
  totalMs: number;
  tone: Tone;
};

export function CountdownRing({ deadline, totalMs, tone }: CountdownRingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const remainingMs = Math.max(0, Date.parse(deadline) - useNow(1000));
  const showsHours = remainingMs >= HOUR_MS;
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View
      accessible
      role="timer"
      aria-label={t('bookings.timeLeft', { duration: formatDuration(remainingMs) })}
      className="items-center justify-center"
      style={{ width: RING_SIZE, height: RING_SIZE }}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors[tones[tone].container]} />
          <Circle
            {...circle}
            stroke={tone === 'warning' ? colors.accent : colors[tones[tone].content]}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeDashoffset={CIRCUMFERENCE * Math.max(0, 1 - remainingMs / totalMs)}
          />
        </Svg>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.1}>
        {showsHours
          ? t('common.hours', { value: Math.round(remainingMs / HOUR_MS) })
          : formatCountdown(remainingMs)}
      </Text>
      <Text variant="micro" color="onSurfaceVariant" maxFontSizeMultiplier={1.1}>
        {t('bookings.left')}
      </Text>
    </View>
  );
}
