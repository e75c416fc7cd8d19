import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LimitFilter } from './LimitFilter';
import { PeriodFilter } from './PeriodFilter';
import { SwitchRow } from './SwitchRow';

import { Button, SegmentedControl, Sheet, Text } from '@/components/common';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { useMapMarkers } from '@/hooks/search/useMapMarkers';
import { clearFilters, updateFilters, useSearchStore } from '@/stores/searchStore';
import { formatNumber } from '@/utils/numbers';

export type FilterSection = 'all' | 'period' | 'price';

const SECTION_TITLES = {
  all: 'search.filters.title',
  period: 'search.filters.periodTitle',
  price: 'search.filters.price',
} as const;

const COVERED_VALUES = { any: undefined, covered: true, open: false } as const;
const COVER_OPTIONS = ['any', 'covered', 'open'] as const;

function FeatureFilters() {
  const { t } = useTranslation();
  const { covered, evCharging } = useSearchStore((state) => state.filters);

  return (
    <>
      <View className="gap-1.5">
        <Text variant="label">{t('search.filters.typeTitle')}</Text>
        <SegmentedControl
          segments={COVER_OPTIONS.map((value) => ({ value, label: t(`search.filters.${value}`) }))}
          value={COVER_OPTIONS.find((option) => COVERED_VALUES[option] === covered) ?? 'any'}
          onChange={(option) => updateFilters({ covered: COVERED_VALUES[option] })}
        />
      </View>
      <SwitchRow
        icon="flash-outline"
        label={t('search.evCharging')}
        value={evCharging === true}
        onChange={(isOn) => updateFilters({ evCharging: isOn || undefined })}
      />
    </>
  );
}

function ShowSpacesButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { query, spaceCount = 0 } = useMapMarkers();
  const label =
    query.data && spaceCount > 0
      ? t('search.filters.show', { count: spaceCount, value: formatNumber(spaceCount) })
      : t(query.data ? 'search.filters.showNone' : 'common.done');

  return <Button label={label} isBusy={query.isLoading} onPress={onPress} className="flex-1" />;
}

/** Each change applies at once, so the map behind the sheet and the button's count follow it. */
export function FilterSheet({ section, onClose }: { section: FilterSection; onClose: () => void }) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const showsAll = section === 'all';

  function resetSection() {
    if (showsAll) {
      clearFilters();
    } else {
      updateFilters(section === 'period' ? { period: undefined } : { maxPricePerHour: undefined });
    }
    onClose();
  }

  const resetButton = (
    <Button
      label={t('search.filters.reset')}
      variant="neutral"
      size="small"
      onPress={resetSection}
    />
  );
  const footer = (
    <View className="flex-row gap-2">
      {!isNarrowWindow && resetButton}
      <ShowSpacesButton onPress={onClose} />
    </View>
  );

  return (
    <Sheet isOpen title={t(SECTION_TITLES[section])} footer={footer} onClose={onClose}>
      {section !== 'price' && <PeriodFilter isOptional={showsAll} />}
      {showsAll && <FeatureFilters />}
      {section !== 'period' && <LimitFilter name="maxPricePerHour" />}
      {showsAll && <LimitFilter name="minHeightCm" />}
      {isNarrowWindow && resetButton}
    </Sheet>
  );
}
