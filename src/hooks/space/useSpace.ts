import { useQuery } from '@tanstack/react-query';

import { fetchSpace } from '@/services/spaceService';

/** Every query about one space starts with this key, so invalidating it refreshes them all. */
export function getSpaceKey(spaceId: string) {
  return ['space', spaceId] as const;
}

export function useSpace(spaceId: string) {
  return useQuery({
    queryKey: getSpaceKey(spaceId),
    queryFn: ({ signal }) => fetchSpace(spaceId, signal),
    meta: { isPersisted: true },
  });
}
