import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { type DateTimePickerProps, MINUTE_INTERVAL } from './DateTimePickerAdapter';

const MONDAY = 1;

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, timeZone, minimumDate, maximumDate, onConfirm, onDismiss } = props;

  function openDialog(dialogMode: 'date' | 'time', date: Date, onSelect: (date: Date) => void) {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: date,
      timeZoneName: timeZone,
      minimumDate,
      maximumDate,
      is24Hour: true,
      minuteInterval: MINUTE_INTERVAL,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, selectedDate) => onSelect(selectedDate),
      onDismiss,
    });
  }

  const openFirstDialog = useEffectEvent(() => {
    if (mode === 'datetime') {
      openDialog('date', value, (date) => openDialog('time', date, onConfirm));
    } else {
      openDialog(mode, value, onConfirm);
    }
  });

  useEffect(() => openFirstDialog(), []);

  return null;
}
