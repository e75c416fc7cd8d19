import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/Adapters';
import { Icon, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import { useTheme } from '@/theme/theme';
import type { Period } from '@/utils/bookingPeriods';
import { formatDay, formatDayAndTime, formatTime, MINUTE_MS } from '@/utils/time';

type PeriodFieldProps = {
  edge: keyof Period;
  value: number;
  allowedRange: Period;
  timeZone: string;
  isInvalid: boolean;
  onChange: (value: number) => void;
};

export function PeriodField({
  edge,
  value,
  allowedRange,
  timeZone,
  isInvalid,
  onChange,
}: PeriodFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { DateTimePicker } = useAdapters();
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t(`bookingForm.edges.${edge}`);

  function confirmValue(date: Date) {
    setIsPickerOpen(false);
    // Seconds that a picker leaves in the value would add an hour to the price.
    onChange(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS);
  }

  return (
    <View className={isLargeText ? 'grow' : 'flex-1'}>
      <Touchable
        aria-label={`${label}, ${formatDayAndTime(value, timeZone)}`}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-14 grow justify-between rounded-field border bg-surface px-3 py-2"
        style={{
          borderColor: isInvalid ? colors.error : colors.outline,
          boxShadow: isInvalid ? `0 0 0 1px ${colors.error}` : undefined,
        }}>
        <Text variant="micro" color="onSurfaceVariant">
          {`${label} · ${formatDay(value, timeZone)}`}
        </Text>
        <View className="flex-row items-center justify-between">
          <Text variant="subtitle">{formatTime(value, timeZone)}</Text>
          <Icon name="chevron-down" size={18} color="onSurfaceVariant" />
        </View>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="datetime"
          title={label}
          value={new Date(value)}
          timeZone={timeZone}
          minimumDate={new Date(allowedRange.start)}
          maximumDate={new Date(allowedRange.end)}
          onConfirm={confirmValue}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
