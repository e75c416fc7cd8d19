import { type InfiniteData, type Query, QueryClient } from '@tanstack/react-query';

import { subscribeToSignOut } from '@/stores/sessionStore';
import { isTransientError } from '@/utils/apiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps the query's data on the phone, for warm starts and offline use. */
    queryMeta: { isPersisted?: boolean };
  }
}

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
    // The default mode queues a write while offline and sends it later without the user's consent.
    mutations: { networkMode: 'always' },
  },
});

/** A refetch requests every cached page in turn, so only the first outlasts the list's screen. */
function dropLaterPages(query: Query): void {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  if (pages && pageParams && pages.length > 1) {
    // setQueryData() would also mark the page as fresh.
    query.setState({ data: { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) } });
  }
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'observerRemoved' && query.getObserversCount() === 0) {
    dropLaterPages(query);
  }
});

subscribeToSignOut(() => queryClient.clear());
