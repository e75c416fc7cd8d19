import { InfiniteQueryObserver } from '@tanstack/react-query';

import { queryClient } from './queryClient';

const LIST_OPTIONS = {
  queryKey: ['list'],
  queryFn: ({ pageParam }) => `page-${pageParam}`,
  initialPageParam: 1,
  getNextPageParam: (_page, _pages, pageParam) => pageParam + 1,
};

function observeList() {
  return new InfiniteQueryObserver(queryClient, LIST_OPTIONS).subscribe(() => {});
}

beforeEach(() => queryClient.prefetchInfiniteQuery({ ...LIST_OPTIONS, pages: 3 }));

test('a list keeps only its first page after its last screen closes', () => {
  const unsubscribe = observeList();

  unsubscribe();

  expect(queryClient.getQueryData(['list'])).toEqual({ pages: ['page-1'], pageParams: [1] });
});

test('a list keeps its pages while another screen shows it', () => {
  observeList();
  const unsubscribe = observeList();

  unsubscribe();

  expect(queryClient.getQueryData(['list']).pages).toHaveLength(3);
});
