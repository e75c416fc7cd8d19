import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from './SwitchRow';

import { DurationChips } from '@/components/bookingForm/DurationChips';
import { PeriodFields } from '@/components/bookingForm/PeriodFields';
import { FieldError, Text } from '@/components/common';
import { useAreaTimeZone } from '@/hooks/search/useMapMarkers';
import { updateFilters, useSearchStore } from '@/stores/searchStore';
import { findPeriodProblem, type Period } from '@/utils/bookingPeriods';
import { getNow } from '@/utils/clock';
import { createDefaultPeriod } from '@/utils/search/periodFilter';
import { formatTimeZoneLabel } from '@/utils/time';

function PeriodInputs({ appliedPeriod }: { appliedPeriod: Period }) {
  const { t } = useTranslation();
  const timeZone = useAreaTimeZone();
  const [invalidPeriod, setInvalidPeriod] = useState<Period | null>(null);
  const period = invalidPeriod ?? appliedPeriod;
  const schedule = { intervals: [], timeZone, now: getNow() };
  const problem = invalidPeriod && findPeriodProblem(invalidPeriod, schedule);
  const zoneLabel = formatTimeZoneLabel(period.start, timeZone);

  function changePeriod(newPeriod: Period) {
    const isValid = findPeriodProblem(newPeriod, schedule) === null;
    setInvalidPeriod(isValid ? null : newPeriod);
    if (isValid) {
      updateFilters({ period: newPeriod });
    }
  }

  return (
    <>
      <PeriodFields period={period} schedule={schedule} problem={problem} onChange={changePeriod} />
      {problem && <FieldError message={t(`bookingForm.errors.${problem.code}`)} />}
      {zoneLabel && <Text variant="caption">{t('search.filters.localTime', { zoneLabel })}</Text>}
      <DurationChips period={period} intervals={[]} onChange={changePeriod} />
    </>
  );
}

/** `isOptional` adds the switch that turns the filter on and off. */
export function PeriodFilter({ isOptional }: { isOptional: boolean }) {
  const { t } = useTranslation();
  const period = useSearchStore((state) => state.filters.period);
  const timeZone = useAreaTimeZone();

  return (
    <>
      {isOptional && (
        <SwitchRow
          icon="time-outline"
          label={t('search.filters.freeAtTime')}
          value={period !== undefined}
          onChange={(isOn) =>
            updateFilters({ period: isOn ? createDefaultPeriod(timeZone, getNow()) : undefined })
          }
        />
      )}
      {period && <PeriodInputs appliedPeriod={period} />}
    </>
  );
}
