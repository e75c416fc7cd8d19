import { useTranslation } from 'react-i18next';

import { PageHeader, Screen } from '@/components/common';

export function ChatsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageHeader title={t('common.tabs.Chats')} />
    </Screen>
  );
}
