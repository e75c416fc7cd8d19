import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert, Text, Touchable } from '@/components/common';
import type { OwnedSpaceSummary } from '@/services/ownedSpaceService';

function RejectionNotice({ spaceId, message }: { spaceId: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-2 rounded-field bg-errorContainer py-2 pl-3 pr-2">
      <Text variant="label" color="error" className="flex-1">
        {message}
      </Text>
      <Touchable
        onPress={() => navigation.navigate('SpaceEditor', { spaceId })}
        className="min-h-11 justify-center rounded-full bg-surface px-4">
        <Text variant="bodyBold" color="error">
          {t('owner.moderation.fix')}
        </Text>
      </Touchable>
    </View>
  );
}

/** What staff rejected and why, and whether changed terms await their decision. */
export function ModerationNotices({ space }: { space: OwnedSpaceSummary }) {
  const { t } = useTranslation();
  const { id, revision, contentChange } = space;

  return (
    <>
      {space.status === 'rejected' && <RejectionNotice spaceId={id} message={space.rejectReason} />}
      {revision?.status === 'pending' && (
        <InlineAlert tone="tertiary" message={t('owner.moderation.revisionPending')} />
      )}
      {revision?.status === 'rejected' && (
        <RejectionNotice
          spaceId={id}
          message={t('owner.moderation.revisionRejected', { reason: revision.rejectReason })}
        />
      )}
      {contentChange?.status === 'rejected' && (
        <RejectionNotice
          spaceId={id}
          message={t('owner.moderation.contentRejected', { reason: contentChange.rejectReason })}
        />
      )}
    </>
  );
}
