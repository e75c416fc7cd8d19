import { queryOptions, usePrefetchQuery, useQuery } from '@tanstack/react-query';

import { fetchConfig } from '@/services/configService';
import { HOUR_MS } from '@/utils/time';

const configQueryOptions = queryOptions({
  queryKey: ['config'],
  queryFn: ({ signal }) => fetchConfig(signal),
  staleTime: HOUR_MS,
  meta: { isPersisted: true },
});

export function useConfig() {
  return useQuery(configQueryOptions);
}

export function usePrefetchConfig(): void {
  usePrefetchQuery(configQueryOptions);
}
