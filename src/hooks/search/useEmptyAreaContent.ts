import { useTranslation } from 'react-i18next';

import { clearFilters, useSearchStore } from '@/stores/searchStore';
import { countActiveFilters } from '@/utils/search/filters';

/** The texts and the next step for an area without results, on the map and in the list. */
export function useEmptyAreaContent(onZoomOut: () => void) {
  const { t } = useTranslation();
  const hasFilters = useSearchStore((state) => countActiveFilters(state.filters) > 0);
  const cause = hasFilters ? 'filtered' : 'area';

  return {
    title: t(`search.empty.${cause}.title`),
    message: t(`search.empty.${cause}.message`),
    action: {
      label: t(`search.empty.${cause}.action`),
      onPress: hasFilters ? clearFilters : onZoomOut,
    },
  };
}
