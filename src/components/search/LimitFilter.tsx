import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Text, TextField } from '@/components/common';
import { updateFilters, useSearchStore } from '@/stores/searchStore';
import { formatHundredths, parseHundredths } from '@/utils/decimalInput';
import { formatLength, formatMoney } from '@/utils/numbers';

/** Values are kopecks and centimetres; the user types rubles and metres. */
const LIMITS = {
  maxPricePerHour: {
    min: 100,
    max: 1_000_000,
    presets: [10_000, 15_000, 20_000, 30_000],
    format: formatMoney,
  },
  minHeightCm: { min: 100, max: 500, presets: [160, 190, 220, 260], format: formatLength },
};

/** A numeric filter that is typed or taken from a preset. An empty field turns it off. */
export function LimitFilter({ name }: { name: keyof typeof LIMITS }) {
  const { t } = useTranslation();
  const { min, max, presets, format } = LIMITS[name];
  const value = useSearchStore((state) => state.filters[name]);
  const [text, setText] = useState(formatHundredths(value ?? null));
  const isInvalid = text.trim() !== '' && value === undefined;

  function changeText(newText: string) {
    const newValue = parseHundredths(newText);
    const isInRange = newValue !== null && newValue >= min && newValue <= max;
    setText(newText);
    updateFilters({ [name]: isInRange ? newValue : undefined });
  }

  return (
    <View className="gap-2">
      <TextField
        label={t(`search.filters.${name}.label`)}
        placeholder={t(`search.filters.${name}.placeholder`)}
        trailing={<Text color="onSurfaceVariant">{t(`search.filters.${name}.unit`)}</Text>}
        value={text}
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={10}
        error={
          isInvalid ? t('search.filters.range', { min: format(min), max: format(max) }) : undefined
        }
        onChangeText={changeText}
      />
      <View className="flex-row flex-wrap gap-2">
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={format(preset)}
            isSelected={preset === value}
            onPress={() => changeText(preset === value ? '' : formatHundredths(preset))}
            className="grow"
          />
        ))}
      </View>
    </View>
  );
}
