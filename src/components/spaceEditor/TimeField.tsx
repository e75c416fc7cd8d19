import { useState } from 'react';

import { useAdapters } from '@/adapters/Adapters';
import { Text, Touchable } from '@/components/common';
import { formatTime } from '@/utils/time';

// A weekly rule has no date. UTC has no offset changes, so every time of day exists in it.
const PICKER_TIME_ZONE = 'UTC';

type HoursButtonProps = { label: string; text: string; onPress: () => void };

export function HoursButton({ label, text, onPress }: HoursButtonProps) {
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      hitSlop={4}
      onPress={onPress}
      className="min-h-9 flex-1 items-center justify-center rounded-small border border-outline">
      <Text variant="bodyBold">{text}</Text>
    </Touchable>
  );
}

type TimeFieldProps = { label: string; value: string; onChange: (value: string) => void };

/** A time of day as `HH:mm`, chosen with the phone's picker. */
export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(time: Date) {
    setIsPickerOpen(false);
    onChange(formatTime(time, PICKER_TIME_ZONE));
  }

  return (
    <>
      <HoursButton label={label} text={value} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={new Date(`2000-01-01T${value}:00Z`)}
          timeZone={PICKER_TIME_ZONE}
          onConfirm={confirmTime}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
