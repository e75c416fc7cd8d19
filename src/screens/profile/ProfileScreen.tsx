import { useTranslation } from 'react-i18next';

import { PublicPagesRow } from '@/components/account/PublicPagesRow';
import { OpenThreadRow } from '@/components/chat/OpenThreadRow';
import { ListGroup, ListRow, PageHeader, Screen, ScreenScrollView } from '@/components/common';
import { AccountSection } from '@/components/profile/AccountSection';
import { AppearanceRow, LanguageRow } from '@/components/profile/PreferenceRows';
import { SignOutRow } from '@/components/profile/SignOutRow';
import { BlockedUsersRow } from '@/components/safety/BlockedUsersRow';
import { useProfileRefresh } from '@/hooks/profile/useProfileRefresh';
import type { TabScreenProps } from '@/navigation/types';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const refresh = useProfileRefresh();

  return (
    <Screen>
      <PageHeader title={t('common.tabs.Profile')} />
      <ScreenScrollView refresh={refresh}>
        <AccountSection onEdit={() => navigation.navigate('EditProfile')} />
        <ListGroup>
          <LanguageRow />
          <AppearanceRow />
          <BlockedUsersRow onPress={() => navigation.navigate('BlockedUsers')} />
          <OpenThreadRow recipient="support" />
          <PublicPagesRow />
        </ListGroup>
        <ListGroup>
          <SignOutRow />
          <ListRow
            icon="trash-outline"
            color="error"
            title={t('account.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
