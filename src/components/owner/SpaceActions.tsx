import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PauseSwitch } from './PauseSwitch';

import { ListGroup, ListRow } from '@/components/common';
import { saveSimilarDraft } from '@/hooks/spaceEditor/useDraftWizard';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { useSpaceDraftStore } from '@/stores/spaceDraftStore';
import { isPublished } from '@/utils/listingStatus';

export function SpaceActions({ space }: { space: OwnedSpace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useSpaceDraftStore((state) => state.draft !== null);

  function addSimilarSpace() {
    saveSimilarDraft(space);
    navigation.navigate('SpaceEditor', {});
  }

  return (
    <ListGroup>
      {isPublished(space) && (
        <ListRow
          icon="map-outline"
          title={t('owner.space.listed')}
          trailing={<PauseSwitch space={space} />}
        />
      )}
      {isPublished(space) && (
        <ListRow
          icon="calendar-outline"
          title={t('owner.requests.open')}
          onPress={() => navigation.navigate('OwnerRequests', { spaceId: space.id })}
        />
      )}
      {isPublished(space) && (
        <ListRow
          icon="lock-closed-outline"
          title={t('owner.closedDates.title')}
          onPress={() => navigation.navigate('ClosedDates', { spaceId: space.id })}
        />
      )}
      <ListRow
        icon="eye-outline"
        title={t('owner.space.preview')}
        onPress={() => navigation.navigate('Space', { spaceId: space.id })}
      />
      {/* The phone holds one draft, which a copy would replace. */}
      {!hasDraft && (
        <ListRow
          icon="copy-outline"
          title={t('owner.space.addSimilar')}
          onPress={addSimilarSpace}
        />
      )}
    </ListGroup>
  );
}
