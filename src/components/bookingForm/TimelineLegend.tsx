import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hatching } from './Hatching';

import { Text } from '@/components/common';
import { useTheme } from '@/theme/theme';

const SWATCH_SIZE = 12;

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="flex-row items-center gap-1">
      <View className="overflow-hidden rounded" style={{ width: SWATCH_SIZE, height: SWATCH_SIZE }}>
        {children}
      </View>
      <Text variant="micro" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

export function TimelineLegend({ selectionColor }: { selectionColor: 'primary' | 'error' }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View aria-hidden className="flex-1 flex-row flex-wrap gap-x-2.5 gap-y-1 py-2.5">
      <LegendItem label={t('bookingForm.intervalStates.free')}>
        <View className="flex-1 rounded border border-success bg-successContainer" />
      </LegendItem>
      <LegendItem label={t('bookingForm.yourTime')}>
        <View className="flex-1" style={{ backgroundColor: colors[selectionColor] }} />
      </LegendItem>
      <LegendItem label={t('bookingForm.intervalStates.taken')}>
        <View className="flex-1 bg-onSurfaceVariant" />
      </LegendItem>
      <LegendItem label={t('bookingForm.intervalStates.closed')}>
        <Hatching width={SWATCH_SIZE} height={SWATCH_SIZE} />
      </LegendItem>
    </View>
  );
}
