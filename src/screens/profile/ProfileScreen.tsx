import { useTranslation } from 'react-i18next';

import { OpenThreadRow } from '@/components/chat/OpenThreadRow';
import { ListGroup, PageHeader, Screen, ScreenScrollView } from '@/components/common';
import { AccountSection } from '@/components/profile/AccountSection';
import { AppearanceRow, LanguageRow } from '@/components/profile/PreferenceRows';
import { SignOutRow } from '@/components/profile/SignOutRow';
import type { TabScreenProps } from '@/navigation/types';

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation();

  return (
    <Screen>
      <PageHeader title={t('common.tabs.Profile')} />
      <ScreenScrollView>
        <AccountSection onEdit={() => navigation.navigate('EditProfile')} />
        <ListGroup>
          <LanguageRow />
          <AppearanceRow />
          <OpenThreadRow recipient="support" />
        </ListGroup>
        <ListGroup>
          <SignOutRow />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
