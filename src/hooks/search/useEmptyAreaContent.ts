import { useTranslation } from 'react-i18next';

import { CITY_ZOOM, type MapController } from './useMapCamera';

import { useConfig } from '@/hooks/common/useConfig';
import { clearFilters, clearPlace, useSearchStore } from '@/stores/searchStore';
import { type Coordinates, getBoundsAround, isWithinBounds } from '@/utils/geography';
import { countActiveFilters } from '@/utils/search/filters';

const CITY_RADIUS_METERS = 50_000;

function isOutsideCity(point: Coordinates, cityCenter: Coordinates): boolean {
  return !isWithinBounds(point, getBoundsAround(cityCenter, CITY_RADIUS_METERS));
}

/** The texts and the next step for an area without results, on the map and in the list. */
export function useEmptyAreaContent(map: MapController) {
  const { t } = useTranslation();
  const defaultCity = useConfig().data?.defaultCity;
  const hasFilters = useSearchStore((state) => countActiveFilters(state.filters) > 0);
  const isRemote = useSearchStore(
    ({ viewport }) => viewport && defaultCity && isOutsideCity(viewport.center, defaultCity)
  );

  function buildContent(cause: 'filtered' | 'remote' | 'area', onPress: () => void) {
    return {
      title: t(`search.empty.${cause}.title`),
      message: t(`search.empty.${cause}.message`),
      action: { label: t(`search.empty.${cause}.action`), onPress },
    };
  }

  if (hasFilters) {
    return buildContent('filtered', clearFilters);
  }
  if (defaultCity && isRemote) {
    return buildContent('remote', () => {
      clearPlace();
      map.moveTo(defaultCity, CITY_ZOOM);
    });
  }
  return buildContent('area', map.widenArea);
}
