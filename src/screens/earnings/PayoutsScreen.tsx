import { useTranslation } from 'react-i18next';

import { AppBar, EmptyView, ListGroup, PagedList, Screen } from '@/components/common';
import { AmountRow } from '@/components/earnings/AmountRow';
import { useEarnings, usePayouts } from '@/hooks/earnings/useEarnings';
import type { ScreenProps } from '@/navigation/types';
import { formatDate } from '@/utils/time';

export function PayoutsScreen({ navigation }: ScreenProps<'Payouts'>) {
  const { t } = useTranslation();
  const query = usePayouts();
  const needsAccount = useEarnings().data?.payoutAccount === null;
  const addAccountAction = {
    label: t('earnings.account.add'),
    onPress: () => navigation.navigate('PayoutAccount'),
  };

  return (
    <Screen>
      <AppBar title={t('earnings.payouts.title')} />
      <PagedList
        query={query}
        renderItem={({ item: payout }) => (
          <ListGroup>
            <AmountRow
              icon="checkmark-done-outline"
              title={formatDate(payout.createdAt)}
              caption={t('earnings.payouts.transfer', { reference: payout.transferReference })}
              amount={payout.amount}
            />
          </ListGroup>
        )}
        emptyView={
          <EmptyView
            illustration="noRequests"
            title={t('earnings.payouts.emptyTitle')}
            message={t('earnings.payouts.emptyMessage')}
            action={needsAccount ? addAccountAction : undefined}
          />
        }
      />
    </Screen>
  );
}
