import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterChips } from './FilterChips';
import { type FilterSection, FilterSheet } from './FilterSheet';
import { SearchBar } from './SearchBar';

import { IconActionButton, Text } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useSearchStore } from '@/stores/searchStore';
import { useTheme } from '@/theme/theme';
import { countActiveFilters } from '@/utils/search/filters';

// Fades the map behind the controls, where price pins would read as filter chips.
const SCRIM_HEIGHT = 132;

/** The search bar and the filters over the map. Memoized, as the parent renders on every pan. */
export const MapHeader = memo(function MapHeader() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const filterCount = useSearchStore((state) => countActiveFilters(state.filters));
  const [openSection, setOpenSection] = useState<FilterSection | null>(null);

  return (
    <View pointerEvents="box-none">
      <LinearGradient
        pointerEvents="none"
        colors={[`${colors.background}F2`, `${colors.background}B3`, `${colors.background}00`]}
        locations={[0, 0.7, 1]}
        style={[StyleSheet.absoluteFill, { height: insets.top + SCRIM_HEIGHT }]}
      />
      <View
        pointerEvents="box-none"
        className="flex-row items-center gap-2 px-4"
        style={{ paddingTop: insets.top + 8 }}>
        <SearchBar />
        <View>
          <IconActionButton
            icon="options-outline"
            label={
              filterCount > 0
                ? t('search.filters.titleWithCount', { value: filterCount })
                : t('search.filters.title')
            }
            variant="floating"
            size={52}
            onPress={() => setOpenSection('all')}
          />
          {filterCount > 0 && (
            <View
              aria-hidden
              pointerEvents="none"
              className="absolute right-0 top-0 size-[18px] items-center justify-center rounded-full bg-primary">
              <Text variant="micro" color="onPrimary" maxFontSizeMultiplier={1}>
                {filterCount}
              </Text>
            </View>
          )}
        </View>
      </View>
      {isOnline && <FilterChips onOpenSection={setOpenSection} />}
      {openSection && <FilterSheet section={openSection} onClose={() => setOpenSection(null)} />}
    </View>
  );
});
