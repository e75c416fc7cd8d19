import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AvailabilityRow } from './AvailabilityRow';
import { BookingConflicts } from './BookingConflicts';
import { DayOptionsSheet } from './DayOptionsSheet';
import { FormError } from './FormError';

import { Button, Chip, ListGroup, Text } from '@/components/common';
import type { SpaceForm } from '@/hooks/spaceEditor/useSpaceForm';
import {
  AVAILABILITY_PRESETS,
  copyMondayToWorkdays,
  DAYTIME,
  findPreset,
  formatWeeklyHours,
  getDayHours,
  PRESET_NAMES,
  replaceHours,
} from '@/utils/spaceEditor/availability';
import { WEEKDAYS } from '@/utils/time';

type AvailabilityStepProps = { form: SpaceForm; spaceId: string | undefined };

export function AvailabilityStep({ form, spaceId }: AvailabilityStepProps) {
  const { t } = useTranslation();
  const { value: rules, onChange } = useController({
    control: form.control,
    name: 'availability',
  }).field;
  const [optionsWeekday, setOptionsWeekday] = useState<number | null>(null);
  const preset = findPreset(rules);

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`spaceEditor.availability.presets.${name}`)}
            isSelected={name === preset}
            onPress={() => onChange(AVAILABILITY_PRESETS[name])}
            className="grow"
          />
        ))}
        <Chip
          label={t('spaceEditor.availability.presets.custom')}
          isSelected={!preset}
          onPress={() => onChange(preset ? replaceHours([], WEEKDAYS, [DAYTIME]) : rules)}
          className="grow"
        />
      </View>
      <FormError form={form} name="availability" />
      <ListGroup>
        {WEEKDAYS.map((weekday) => (
          <AvailabilityRow
            key={weekday}
            weekday={weekday}
            intervals={getDayHours(rules, weekday)}
            onChange={(intervals) => onChange(replaceHours(rules, [weekday], intervals))}
            onOpenOptions={() => setOptionsWeekday(weekday)}
          />
        ))}
      </ListGroup>
      <View className="-mt-2 flex-row flex-wrap items-center justify-between">
        <Button
          label={t('spaceEditor.availability.copyMonday')}
          icon="copy-outline"
          variant="text"
          size="small"
          onPress={() => onChange(copyMondayToWorkdays(rules))}
          className="-ml-4"
        />
        <Text variant="caption">{formatWeeklyHours(rules)}</Text>
      </View>
      {spaceId && <BookingConflicts spaceId={spaceId} availability={rules} />}
      {optionsWeekday !== null && (
        <DayOptionsSheet
          weekday={optionsWeekday}
          rules={rules}
          onChange={onChange}
          onClose={() => setOptionsWeekday(null)}
        />
      )}
    </>
  );
}
