import { useTranslation } from 'react-i18next';

import { PageHeader, Screen } from '@/components/common';

export function BookingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageHeader title={t('common.tabs.Bookings')} />
    </Screen>
  );
}
