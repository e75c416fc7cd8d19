import { useTranslation } from 'react-i18next';

import {
  AppBar,
  EmptyView,
  ListGroup,
  ListRow,
  PagedList,
  Screen,
  Text,
} from '@/components/common';
import { usePayouts } from '@/hooks/earnings/useEarnings';
import { formatMoney } from '@/utils/numbers';
import { formatDate } from '@/utils/time';

export function PayoutsScreen() {
  const { t } = useTranslation();
  const query = usePayouts();

  return (
    <Screen>
      <AppBar title={t('earnings.payouts.title')} />
      <PagedList
        query={query}
        renderItem={({ item: payout }) => (
          <ListGroup>
            <ListRow
              icon="checkmark-done-outline"
              title={formatDate(payout.createdAt)}
              subtitle={t('earnings.payouts.transfer', { reference: payout.transferReference })}
              trailing={<Text variant="subtitle">{formatMoney(payout.amount)}</Text>}
            />
          </ListGroup>
        )}
        emptyView={
          <EmptyView
            illustration="noRequests"
            title={t('earnings.payouts.emptyTitle')}
            message={t('earnings.payouts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
