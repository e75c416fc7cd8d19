import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from './Button';
import { RefreshContext } from './EmptyView';
import { QueryFallback, type QueryFallbackProps } from './QueryFallback';
import { ThemedRefreshControl } from './ThemedRefreshControl';

import { useBottomPadding } from '@/hooks/common/useBottomPadding';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import type { Page } from '@/services/apiTypes';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

type PagedListProps<Item> = Omit<FlashListProps<Item>, 'data'> &
  Omit<QueryFallbackProps, 'query'> & { query: PagedQuery<Item>; emptyView: ReactNode };

function CardGap() {
  return <View className="h-3" />;
}

function NextPageFooter({ query }: { query: PagedQuery<unknown> }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} style={{ margin: 16 }} />;
  }
  if (query.isFetchNextPageError) {
    return <Button label={t('common.tryAgain')} variant="text" onPress={query.fetchNextPage} />;
  }
  return null;
}

/** A cursor-paginated list with pull to refresh and its loading, offline, error and empty states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, emptyView, skeleton, errorTitle, ...listProps } = props;
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.results), [query.data]);
  const refresh = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomPadding(20);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  }

  if (!items) {
    return <QueryFallback query={query} skeleton={skeleton} errorTitle={errorTitle} />;
  }
  if (items.length === 0) {
    return <RefreshContext value={refresh}>{emptyView}</RefreshContext>;
  }
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      onEndReached={loadNextPage}
      // FlashList's default would keep a newly added first item out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={CardGap}
      ListFooterComponent={<NextPageFooter query={query} />}
      contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
      refreshControl={<ThemedRefreshControl {...refresh} />}
      {...listProps}
    />
  );
}
