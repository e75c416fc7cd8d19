import { useTranslation } from 'react-i18next';

import { AppBar, QueryFallback, Screen } from '@/components/common';
import { PayoutAccountEditor } from '@/components/earnings/PayoutAccountEditor';
import { useProfile } from '@/hooks/profile/useProfile';

export function PayoutAccountScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfile();

  return (
    <Screen isPlain>
      <AppBar title={t('earnings.account.title')} />
      {profileQuery.data ? (
        <PayoutAccountEditor phone={profileQuery.data.phone} />
      ) : (
        <QueryFallback query={profileQuery} />
      )}
    </Screen>
  );
}
