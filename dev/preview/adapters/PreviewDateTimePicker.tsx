import type { DateTimePickerProps } from '@/adapters/dateTimePicker/DateTimePickerAdapter';
import { Button, Sheet } from '@/components/common';
import { radii, typography, useTheme } from '@/theme/theme';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

/** Stands in for the phone's pickers with the browser's date and time inputs. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, timeZone } = props;
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const initialValue = moment.tz(props.value, timeZone);
  const inputs = useRef({
    date: initialValue.format('YYYY-MM-DD'),
    time: initialValue.format('HH:mm'),
  });
  const inputTypes = mode === 'datetime' ? (['date', 'time'] as const) : [mode];

  function confirmValue() {
    const value = moment.tz(
      `${inputs.current.date} ${inputs.current.time}`,
      'YYYY-MM-DD HH:mm',
      true,
      timeZone
    );
    props.onConfirm(value.isValid() ? value.toDate() : props.value);
  }

  return (
    <Sheet isOpen title={title} onClose={props.onDismiss}>
      {inputTypes.map((type) => (
        <input
          key={type}
          type={type}
          aria-label={type}
          defaultValue={initialValue.format(type === 'date' ? 'YYYY-MM-DD' : 'HH:mm')}
          onChange={(event) => (inputs.current[type] = event.target.value)}
          style={{
            padding: 14,
            fontFamily: typography.subtitle.fontFamily,
            fontSize: typography.subtitle.fontSize,
            colorScheme: scheme,
            color: colors.onSurface,
            background: colors.surface,
            border: `1px solid ${colors.outline}`,
            borderRadius: radii.field,
          }}
        />
      ))}
      <Button label={t('common.done')} variant="solid" onPress={confirmValue} />
    </Sheet>
  );
}
