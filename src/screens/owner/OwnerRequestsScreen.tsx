import { useTranslation } from 'react-i18next';

import { AppBar, Screen } from '@/components/common';
import { OwnerSchedule } from '@/components/owner/OwnerSchedule';
import { useOwnedSpaces } from '@/hooks/spaceEditor/useOwnedSpaces';
import type { ScreenProps } from '@/navigation/types';

export function OwnerRequestsScreen({ navigation, route }: ScreenProps<'OwnerRequests'>) {
  const { t } = useTranslation();
  const spaceId = route.params?.spaceId;
  const spaces = useOwnedSpaces().data?.pages.flatMap((page) => page.results);

  return (
    <Screen>
      <AppBar
        title={t('owner.requests.title')}
        subtitle={spaces?.find(({ id }) => id === spaceId)?.title}
      />
      <OwnerSchedule
        spaceId={spaceId}
        onSpaceChange={(id) => navigation.setParams({ spaceId: id })}
      />
    </Screen>
  );
}
