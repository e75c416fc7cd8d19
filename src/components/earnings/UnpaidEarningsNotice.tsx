import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, InlineAlert } from '@/components/common';
import { formatMoney } from '@/utils/numbers';

type UnpaidEarningsNoticeProps = { unpaidEarnings: number; hasPayoutAccount: boolean };

/** Tells an owner who is deleting their account what happens to the money they are owed. */
export function UnpaidEarningsNotice(props: UnpaidEarningsNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = formatMoney(props.unpaidEarnings);

  if (props.hasPayoutAccount) {
    const message = t('earnings.deletion.withAccount', { amount });
    return <InlineAlert tone="primary" icon="wallet" message={message} />;
  }
  return (
    <>
      <InlineAlert
        tone="warning"
        icon="wallet"
        message={t('earnings.deletion.withoutAccount', { amount })}
      />
      <Button
        label={t('earnings.account.add')}
        variant="tonal"
        onPress={() => navigation.navigate('PayoutAccount')}
      />
    </>
  );
}
