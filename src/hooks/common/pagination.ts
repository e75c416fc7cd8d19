import type { Page } from '@/services/apiTypes';

/** Spread into the `useInfiniteQuery` options of a cursor-paginated endpoint. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor ?? undefined,
};
