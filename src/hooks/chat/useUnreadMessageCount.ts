import { useQuery } from '@tanstack/react-query';

import { chatKeys } from './chatKeys';

import { fetchUnreadCount } from '@/services/chatService';

export function useUnreadMessageCount(): number {
  const query = useQuery({
    queryKey: chatKeys.unreadCount,
    queryFn: ({ signal }) => fetchUnreadCount(signal),
  });
  return query.data ?? 0;
}
