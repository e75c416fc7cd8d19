import { useTranslation } from 'react-i18next';

import { PageHeader, Screen } from '@/components/common';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageHeader title={t('common.tabs.Profile')} />
    </Screen>
  );
}
