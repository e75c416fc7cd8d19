import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { InlineAlert, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { useHasSpaceEdit } from '@/stores/spaceDraftStore';
import { isPublished } from '@/utils/listingStatus';
import { MODERATED_STEPS } from '@/utils/spaceEditor/moderation';
import type { StepName } from '@/utils/spaceEditor/steps';

/** The step's question, the moderator's last objection, and whether a change needs approval. */
export function StepHeading({ step, space }: { step: StepName; space: OwnedSpace | undefined }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasEdit = useHasSpaceEdit(space?.id);
  const reason =
    space?.rejectReason || space?.revision?.rejectReason || space?.contentChange?.rejectReason;
  const moderatedStep = MODERATED_STEPS.find((name) => name === step);
  const isAddressLocked = step === 'address' && Boolean(space?.confirmedBookingCount);
  const title =
    space && !hasEdit && step === 'review'
      ? t('spaceEditor.editQuestion')
      : t(`spaceEditor.steps.${step}.title`);
  useAnnouncement(title);

  // The address suggestions need the room between the field and the keyboard.
  if (step === 'address' && isKeyboardVisible) {
    return null;
  }
  return (
    <>
      <View className="gap-1 pt-1">
        <Text role="heading" aria-live="polite" variant="title">
          {title}
        </Text>
        {!isAddressLocked && (
          <Text color="onSurfaceVariant">{t(`spaceEditor.steps.${step}.description`)}</Text>
        )}
      </View>
      {reason ? <InlineAlert tone="error" message={t('spaceEditor.rejected', { reason })} /> : null}
      {isAddressLocked && (
        <InlineAlert
          tone="warning"
          icon="lock-closed"
          message={t('spaceEditor.errors.address_locked')}
        />
      )}
      {isPublished(space) && moderatedStep && !isAddressLocked && (
        <InlineAlert
          tone="tertiary"
          icon="hourglass"
          message={t(`spaceEditor.steps.${moderatedStep}.moderation`)}
        />
      )}
    </>
  );
}
