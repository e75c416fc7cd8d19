import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LoadErrorNotice } from './LoadErrorNotice';
import { MapNotice } from './MapNotice';

import { Button } from '@/components/common';
import { useEmptyAreaContent } from '@/hooks/search/useEmptyAreaContent';
import type { MapController } from '@/hooks/search/useMapCamera';
import type { MapMarkers } from '@/services/searchService';

type AreaNoticeProps = { query: UseQueryResult<MapMarkers>; map: MapController };

/** Says why the area shows no current pins: the request failed or it found nothing. */
export function AreaNotice({ query, map }: AreaNoticeProps) {
  const { t } = useTranslation();
  const { title, message, action } = useEmptyAreaContent(map);

  if (query.error && !query.isFetching && !query.isPaused) {
    return (
      <LoadErrorNotice title={t('search.loadFailed')} error={query.error} onRetry={query.refetch} />
    );
  }
  if (query.data?.pins.length !== 0 || query.data.clusters.length > 0) {
    return null;
  }
  return (
    <MapNotice
      icon="car"
      title={title}
      message={message}
      actions={<Button variant="tonal" size="small" className="shrink grow" {...action} />}
    />
  );
}
