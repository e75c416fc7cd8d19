import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { type DateTimePickerProps, MINUTE_INTERVAL } from './DateTimePickerAdapter';

const MONDAY = 1;

/** Android has no combined dialog, so `datetime` is the time dialog with a button for the date. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, timeZone, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const { t } = useTranslation();
  const sharedOptions = { timeZoneName: timeZone, onDismiss, onError: onDismiss };

  function openDateDialog(date: Date, onSelect: (date: Date) => void) {
    DateTimePickerAndroid.open({
      ...sharedOptions,
      mode: 'date',
      value: date,
      minimumDate,
      maximumDate,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, selectedDate) => onSelect(selectedDate),
    });
  }

  function openTimeDialog(date: Date) {
    DateTimePickerAndroid.open({
      ...sharedOptions,
      mode: 'time',
      value: date,
      is24Hour: true,
      minuteInterval: MINUTE_INTERVAL,
      neutralButton: mode === 'datetime' ? { label: t('common.changeDate') } : undefined,
      onNeutralButtonPress: () => openDateDialog(date, openTimeDialog),
      onValueChange: (_event, selectedDate) => onConfirm(selectedDate),
    });
  }

  const openFirstDialog = useEffectEvent(() => {
    if (mode === 'date') {
      openDateDialog(value, onConfirm);
    } else {
      openTimeDialog(value);
    }
  });

  useEffect(() => openFirstDialog(), []);

  return null;
}
