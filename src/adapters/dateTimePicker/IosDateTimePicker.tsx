import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { type DateTimePickerProps, MINUTE_INTERVAL } from './DateTimePickerAdapter';

import { Button, Sheet } from '@/components/common';
import { useLanguage } from '@/hooks/app/useLanguage';
import { useTheme } from '@/theme/theme';
import { clampNumber } from '@/utils/bookingPeriods';

// The locale selects the clock format on iOS; both of these use 24 hours.
const PICKER_LOCALES = { en: 'en_GB', ru: 'ru_RU' };

export function IosDateTimePicker(props: DateTimePickerProps) {
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Sheet isOpen title={props.title} onClose={props.onDismiss}>
      <PickerForm {...props} />
    </Sheet>
  );
}

function PickerForm({
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onConfirm,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const language = useLanguage();
  const [wheelValue, setWheelValue] = useState(value);
  // For a value outside the range, iOS shows the nearest bound and emits no change.
  const selectedValue = new Date(
    clampNumber(
      wheelValue.getTime(),
      minimumDate?.getTime() ?? -Infinity,
      maximumDate?.getTime() ?? Infinity
    )
  );

  return (
    <>
      <View className="items-center">
        <DateTimePicker
          display="spinner"
          mode={mode}
          value={selectedValue}
          timeZoneName={timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          minuteInterval={MINUTE_INTERVAL}
          locale={PICKER_LOCALES[language]}
          themeVariant={scheme}
          onValueChange={(_event, date) => setWheelValue(date)}
        />
      </View>
      <Button label={t('common.done')} variant="solid" onPress={() => onConfirm(selectedValue)} />
    </>
  );
}
