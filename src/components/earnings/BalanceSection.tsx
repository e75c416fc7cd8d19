import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, InlineAlert, ListGroup, ListRow, Text } from '@/components/common';
import type { Earnings } from '@/services/earningsService';
import { formatMoney } from '@/utils/numbers';

function Amount({ amount }: { amount: number }) {
  return (
    <Text variant="subtitle" color={amount < 0 ? 'error' : 'onSurface'}>
      {formatMoney(amount)}
    </Text>
  );
}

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
        <ListRow
          icon="wallet-outline"
          title={t('earnings.balance.due')}
          subtitle={t(due < 0 ? 'earnings.balance.negativeHint' : 'earnings.balance.dueHint')}
          trailing={<Amount amount={due} />}
        />
        <ListRow
          icon="time-outline"
          title={t('earnings.balance.upcoming')}
          subtitle={
            disputed > 0
              ? t('earnings.balance.disputedHint', { amount: formatMoney(disputed) })
              : t('earnings.balance.upcomingHint')
          }
          trailing={<Amount amount={upcoming} />}
        />
        <ListRow
          icon="checkmark-done-outline"
          title={t('earnings.balance.paidOut')}
          subtitle={t('earnings.payouts.title')}
          trailing={
            <View className="flex-row items-center gap-1">
              <Amount amount={paidOut} />
              <Icon name="chevron-forward" size={18} color="outline" />
            </View>
          }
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
