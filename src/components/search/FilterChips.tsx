import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { FilterSection } from './FilterSheet';

import { Chip } from '@/components/common';
import { useAreaTimeZone } from '@/hooks/search/useMapMarkers';
import { updateFilters, useSearchStore } from '@/stores/searchStore';
import { getNow } from '@/utils/clock';
import { formatLength, formatMoney } from '@/utils/numbers';
import { createDefaultPeriod, formatShortPeriod } from '@/utils/search/periodFilter';

type FilterChipsProps = { onOpenSection: (section: FilterSection) => void };

export function FilterChips({ onOpenSection }: FilterChipsProps) {
  const { t } = useTranslation();
  const timeZone = useAreaTimeZone();
  const { period, covered, evCharging, maxPricePerHour, minHeightCm } = useSearchStore(
    (state) => state.filters
  );
  const chipProps = { isFloating: true, className: 'grow' };

  function openPeriodSection() {
    updateFilters({ period: period ?? createDefaultPeriod(timeZone, getNow()) });
    onOpenSection('period');
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="grow gap-1.5 px-4 py-2">
      <Chip
        {...chipProps}
        label={period ? formatShortPeriod(period, timeZone, getNow()) : t('search.filters.anyTime')}
        icon={period ? 'time' : 'time-outline'}
        isSelected={period !== undefined}
        onPress={openPeriodSection}
      />
      <Chip
        {...chipProps}
        label={t(covered === false ? 'search.filters.open' : 'search.filters.covered')}
        isSelected={covered !== undefined}
        onPress={() => updateFilters({ covered: covered === undefined ? true : undefined })}
      />
      <Chip
        {...chipProps}
        label={t('search.filters.ev')}
        icon={evCharging ? 'flash' : 'flash-outline'}
        isSelected={evCharging !== undefined}
        onPress={() => updateFilters({ evCharging: evCharging ? undefined : true })}
      />
      <Chip
        {...chipProps}
        label={
          maxPricePerHour
            ? t('search.filters.upTo', { price: formatMoney(maxPricePerHour) })
            : t('search.filters.price')
        }
        isSelected={maxPricePerHour !== undefined}
        onPress={() => onOpenSection('price')}
      />
      {minHeightCm !== undefined && (
        <Chip
          {...chipProps}
          label={formatLength(minHeightCm)}
          icon="resize"
          isSelected
          onPress={() => onOpenSection('all')}
        />
      )}
    </ScrollView>
  );
}
