import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayIntervalsSheet } from './DayIntervalsSheet';

import { Icon, Text, Touchable } from '@/components/common';
import type { Period, Schedule } from '@/utils/bookingPeriods';
import { playSelectionHaptic } from '@/utils/haptics';

type DayIntervalsButtonProps = {
  schedule: Schedule;
  period: Period;
  onChange: (period: Period) => void;
};

export function DayIntervalsButton({ schedule, period, onChange }: DayIntervalsButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectPeriod(selectedPeriod: Period) {
    playSelectionHaptic();
    setIsSheetOpen(false);
    onChange(selectedPeriod);
  }

  return (
    <>
      <Touchable
        aria-label={t('bookingForm.intervalList.openLabel')}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 flex-row items-center gap-1">
        <Icon name="list" size={18} color="primary" scalesWithText />
        <Text variant="label" color="primary">
          {t('bookingForm.intervalList.open')}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <DayIntervalsSheet
          schedule={schedule}
          period={period}
          onSelect={selectPeriod}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
