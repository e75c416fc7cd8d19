import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CollapsedRequestCard, RequestCard } from './RequestCard';
import { SectionFallback } from './SectionFallback';

import { Button, ListGroup, ListRow } from '@/components/common';
import type { useOwnerRequests } from '@/hooks/owner/useOwnerRequests';

/** The open requests. One is expanded: the chosen one, or else the most urgent. */
export function RequestList({ query }: { query: ReturnType<typeof useOwnerRequests> }) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState<string>();
  const requests = query.data?.pages.flatMap((page) => page.results);

  if (!requests) {
    return <SectionFallback query={query} errorMessage={t('owner.requests.loadFailed')} />;
  }
  if (requests.length === 0) {
    return (
      <ListGroup>
        <ListRow
          icon="checkmark-done"
          title={t('owner.requests.emptyTitle')}
          subtitle={t('owner.requests.emptyMessage')}
        />
      </ListGroup>
    );
  }
  const expandedRequest = requests.find(({ id }) => id === chosenId) ?? requests[0];

  return (
    <>
      {requests.map((request) =>
        request === expandedRequest ? (
          <RequestCard key={request.id} request={request} />
        ) : (
          <CollapsedRequestCard
            key={request.id}
            request={request}
            onExpand={() => setChosenId(request.id)}
          />
        )
      )}
      {query.hasNextPage && (
        <Button
          label={t('owner.requests.showMore')}
          variant="text"
          size="small"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
