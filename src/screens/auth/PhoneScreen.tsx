import { useTranslation } from 'react-i18next';

import { PageHeader, Screen } from '@/components/common';

export function PhoneScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageHeader title={t('common.tabs.Profile')} />
    </Screen>
  );
}
