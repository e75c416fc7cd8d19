import { useTranslation } from 'react-i18next';

import { PageHeader, Screen } from '@/components/common';

export function MySpacesScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageHeader title={t('common.tabs.MySpaces')} />
    </Screen>
  );
}
