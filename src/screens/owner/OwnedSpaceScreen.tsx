import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessInstruction } from '@/components/bookings/AccessInstruction';
import {
  ActionBar,
  AppBar,
  Button,
  Card,
  InlineAlert,
  ListingStatusChip,
  Photo,
  QueryFallback,
  Rating,
  Screen,
  ScreenScrollView,
  Skeleton,
  Text,
} from '@/components/common';
import { SpaceActions } from '@/components/owner/SpaceActions';
import { SpaceNotices } from '@/components/owner/SpaceNotices';
import { SpaceRemoval } from '@/components/owner/SpaceRemoval';
import { SpaceTerms } from '@/components/owner/SpaceTerms';
import { WeekAvailability } from '@/components/space/WeekAvailability';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useOwnedSpace } from '@/hooks/spaceEditor/useOwnedSpaces';
import type { ScreenProps } from '@/navigation/types';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { radii } from '@/theme/theme';
import { getNow } from '@/utils/clock';
import { getDisplayedStatus, isPublished } from '@/utils/listingStatus';
import type { StepName } from '@/utils/spaceEditor/steps';

function SpaceSkeleton() {
  return (
    <View className="gap-3 px-5">
      <Skeleton className="h-44" />
      <Skeleton className="h-14 w-3/4" />
      <Skeleton className="h-40" />
    </View>
  );
}

function SpaceHeading({ space }: { space: OwnedSpace }) {
  const { t } = useTranslation();

  return (
    <>
      <Photo url={space.photos[0]?.url} width="100%" height={176} borderRadius={radii.card} />
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <ListingStatusChip status={getDisplayedStatus(space)} />
          {isPublished(space) && <Rating average={space.ratingAvg} count={space.ratingCount} />}
        </View>
        <Text role="heading" variant="title">
          {space.title}
        </Text>
      </View>
      {space.status === 'pending' && (
        <InlineAlert tone="tertiary" message={t('owner.moderation.pending')} />
      )}
      <SpaceNotices space={space} />
    </>
  );
}

type EditLinkProps = { spaceId: string; step: StepName; label: string };

function EditLink({ spaceId, step, label }: EditLinkProps) {
  const navigation = useNavigation();

  return (
    <Button
      label={label}
      icon="create-outline"
      variant="text"
      size="small"
      onPress={() => navigation.navigate('SpaceEditor', { spaceId, step })}
      className="-mb-1.5"
    />
  );
}

export function OwnedSpaceScreen({ navigation, route }: ScreenProps<'OwnedSpace'>) {
  const { t } = useTranslation();
  const query = useOwnedSpace(route.params.spaceId);
  const refresh = usePullToRefresh(query.refetch);
  const space = query.data;

  return (
    <Screen>
      <AppBar title={t('owner.space.title')} />
      {space ? (
        <>
          <ScreenScrollView refresh={refresh}>
            <SpaceHeading space={space} />
            <SpaceActions space={space} />
            <SpaceTerms space={space} />
            <View>
              <WeekAvailability space={space} highlightedDay={getNow()} />
              <EditLink
                spaceId={space.id}
                step="availability"
                label={t('owner.space.changeHours')}
              />
            </View>
            <Card padding="compact">
              <AccessInstruction text={space.accessInfo} />
              <EditLink spaceId={space.id} step="details" label={t('owner.space.changeAccess')} />
            </Card>
            <SpaceRemoval space={space} />
          </ScreenScrollView>
          <ActionBar>
            <Button
              label={t('owner.space.edit')}
              icon="create-outline"
              onPress={() => navigation.navigate('SpaceEditor', { spaceId: space.id })}
            />
          </ActionBar>
        </>
      ) : (
        <QueryFallback
          query={query}
          skeleton={<SpaceSkeleton />}
          errorTitle={t('owner.space.loadFailed')}
        />
      )}
    </Screen>
  );
}
