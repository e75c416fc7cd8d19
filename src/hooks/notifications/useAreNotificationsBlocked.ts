import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/Adapters';

/** Checks again whenever the app regains focus, as it does after the prompt and after Settings. */
export function useAreNotificationsBlocked(): boolean {
  const { notifications } = useAdapters();
  const { data = false } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.isPermissionBlocked(),
    staleTime: 0,
    networkMode: 'always',
  });
  return data;
}
