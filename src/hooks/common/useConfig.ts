import { useQuery } from '@tanstack/react-query';

import { fetchConfig } from '@/services/configService';
import { HOUR_MS } from '@/utils/time';

export function useConfig() {
  return useQuery({
    queryKey: ['config'],
    queryFn: ({ signal }) => fetchConfig(signal),
    staleTime: HOUR_MS,
    meta: { isPersisted: true },
  });
}
