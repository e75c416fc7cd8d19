import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AmountRow } from './AmountRow';

import { InlineAlert, ListGroup, ListRow } from '@/components/common';
import type { Earnings } from '@/services/earningsService';
import { formatMoney } from '@/utils/numbers';

/** What is due, upcoming and paid out, and the account that receives it. */
export function BalanceSection({ balance, payoutAccount }: Omit<Earnings, 'months'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { due, upcoming, disputed, paidOut } = balance;

  return (
    <>
      {due > 0 && !payoutAccount && (
        <InlineAlert
          tone="warning"
          message={t('earnings.balance.accountNeeded', { amount: formatMoney(due) })}
        />
      )}
      <ListGroup>
        <AmountRow
          icon="wallet-outline"
          title={t('earnings.balance.due')}
          caption={t(due < 0 ? 'earnings.balance.negativeHint' : 'earnings.balance.dueHint')}
          amount={due}
        />
        <AmountRow
          icon="time-outline"
          title={t('earnings.balance.upcoming')}
          caption={
            disputed > 0
              ? t('earnings.balance.disputedHint', { amount: formatMoney(disputed) })
              : t('earnings.balance.upcomingHint')
          }
          amount={upcoming}
        />
        <AmountRow
          icon="checkmark-done-outline"
          title={t('earnings.balance.paidOut')}
          caption={t('earnings.payouts.title')}
          amount={paidOut}
          onPress={() => navigation.navigate('Payouts')}
        />
        {payoutAccount ? (
          <ListRow
            icon="business-outline"
            title={t('earnings.account.title')}
            subtitle={`•••• ${payoutAccount.lastDigits} · ${payoutAccount.recipientName}`}
            onPress={() => navigation.navigate('PayoutAccount')}
          />
        ) : (
          <ListRow
            icon="add-circle-outline"
            color="primary"
            title={t('earnings.account.add')}
            onPress={() => navigation.navigate('PayoutAccount')}
          />
        )}
      </ListGroup>
    </>
  );
}
