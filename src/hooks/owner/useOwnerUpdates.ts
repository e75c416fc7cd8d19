import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from '@/hooks/realtime/useSocketEvent';
import { getSpaceKey } from '@/hooks/space/useSpace';
import { invalidateSpaces } from '@/hooks/spaceEditor/useOwnedSpaces';

/** When one of the user's spaces changes, refresh it in their list, its preview and the map. */
export function useOwnerUpdates(): void {
  const queryClient = useQueryClient();

  useSocketEvent('space:updated', ({ spaceId }) => {
    void invalidateSpaces();
    void queryClient.invalidateQueries({ queryKey: getSpaceKey(spaceId) });
    void queryClient.invalidateQueries({ queryKey: ['search'] });
  });
}
