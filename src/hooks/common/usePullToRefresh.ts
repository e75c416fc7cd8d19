import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '@/stores/toastStore';
import { getErrorMessage } from '@/utils/apiError';

/** Props for `RefreshControl` or a list. Background refetches do not show the spinner. */
export function usePullToRefresh(refetch: () => Promise<{ error: Error | null }>) {
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    // An offline refetch stays pending until the connection returns.
    if (!onlineManager.isOnline()) {
      return;
    }
    setRefreshing(true);
    const { error } = await refetch();
    setRefreshing(false);
    if (error) {
      showToast({ message: getErrorMessage(error), onRetry: refresh });
    }
  }

  return { refreshing, onRefresh: refresh };
}
