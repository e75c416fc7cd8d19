import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert, Text, Touchable } from '@/components/common';
import { useIsLargeText } from '@/hooks/common/useIsLargeText';
import type { OwnedSpaceSummary } from '@/services/ownedSpaceService';
import { useHasSpaceEdit } from '@/stores/spaceDraftStore';
import { tones, useTheme } from '@/theme/theme';

type EditorNoticeProps = {
  spaceId: string;
  tone: 'error' | 'warning';
  message: string;
  actionLabel: string;
};

/** A message with a button that opens the space in the editor. */
function EditorNotice({ spaceId, tone, message, actionLabel }: EditorNoticeProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { content, container } = tones[tone];

  return (
    <View
      className="flex-row flex-wrap items-center justify-end gap-2 rounded-field py-2 pl-3 pr-2"
      style={{ backgroundColor: colors[container] }}>
      <Text
        variant="label"
        color={content}
        className={`grow ${isLargeText ? 'basis-full' : 'basis-40'}`}>
        {message}
      </Text>
      <Touchable
        onPress={() => navigation.navigate('SpaceEditor', { spaceId })}
        className="min-h-11 justify-center rounded-full bg-surface px-4">
        <Text variant="bodyBold" color={content}>
          {actionLabel}
        </Text>
      </Touchable>
    </View>
  );
}

/** What staff rejected and why, whether changed terms await their decision, and unsaved changes. */
export function SpaceNotices({ space }: { space: OwnedSpaceSummary }) {
  const { t } = useTranslation();
  const { id, revision, contentChange } = space;
  const hasUnsavedEdit = useHasSpaceEdit(id);
  const rejections = [
    space.status === 'rejected' && space.rejectReason,
    revision?.status === 'rejected' &&
      t('owner.moderation.revisionRejected', { reason: revision.rejectReason }),
    contentChange?.status === 'rejected' &&
      t('owner.moderation.contentRejected', { reason: contentChange.rejectReason }),
  ].filter((message) => message !== false);

  return (
    <>
      {revision?.status === 'pending' && (
        <InlineAlert tone="tertiary" message={t('owner.moderation.revisionPending')} />
      )}
      {rejections.length > 0 && (
        <EditorNotice
          spaceId={id}
          tone="error"
          message={rejections.join('\n')}
          actionLabel={t('owner.moderation.fix')}
        />
      )}
      {hasUnsavedEdit && (
        <EditorNotice
          spaceId={id}
          tone="warning"
          message={t('owner.unsavedEdit.message')}
          actionLabel={t('owner.unsavedEdit.continue')}
        />
      )}
    </>
  );
}
