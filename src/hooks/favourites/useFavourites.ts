import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/hooks/common/useApiMutation';
import { fetchFavourites, saveFavourite } from '@/services/favouriteService';
import { showToast } from '@/stores/toastStore';
import { getErrorMessage, isTransientError } from '@/utils/apiError';
import { playSelectionHaptic } from '@/utils/haptics';

const FAVOURITES_KEY = ['favourites'];

export function useFavourites() {
  return useQuery({
    queryKey: FAVOURITES_KEY,
    queryFn: ({ signal }) => fetchFavourites(signal),
    meta: { isPersisted: true },
  });
}

/** `isFavourite` changes at once, and changes back if the server does not save it. */
export function useFavouriteToggle(spaceId: string) {
  const queryClient = useQueryClient();
  const isSaved = useFavourites().data?.some(({ id }) => id === spaceId) ?? false;
  const mutation = useApiMutation({
    mutationFn: (isFavourite: boolean) => saveFavourite(spaceId, isFavourite),
    // Quick taps reach the server in their order.
    scope: { id: 'favourites' },
    // The mutation stays pending until the returned refetch ends.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: FAVOURITES_KEY }),
    onError: (error) => {
      if (!isTransientError(error)) {
        showToast({ message: getErrorMessage(error) });
      }
    },
  });
  const isFavourite = mutation.isPending ? mutation.variables === true : isSaved;

  function toggleFavourite() {
    playSelectionHaptic();
    mutation.mutate(!isFavourite);
  }

  return { isFavourite, toggleFavourite };
}
