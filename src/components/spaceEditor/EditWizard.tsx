import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { WizardActions } from './WizardActions';
import { WizardStep } from './WizardStep';

import { AppBar, DiscardSheet } from '@/components/common';
import { useBackPress } from '@/hooks/common/useBackPress';
import { useEditWizard } from '@/hooks/spaceEditor/useEditWizard';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { showToast } from '@/stores/toastStore';
import { isPublished } from '@/utils/listingStatus';
import { findModeratedChanges } from '@/utils/spaceEditor/moderation';
import type { StepName } from '@/utils/spaceEditor/steps';

function getOutcome(space: OwnedSpace) {
  if (space.status === 'pending') {
    return 'submitted';
  }
  return space.revision ? 'revised' : 'saved';
}

/** The steps of an existing space, opened from the review in any order. Each one can save. */
export function EditWizard({ space, initialStep }: { space: OwnedSpace; initialStep: StepName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wizard, edit, isRestored, submission, discardEdit } = useEditWizard(space, initialStep);
  const { step, photos, documents } = wizard;
  const savedSpace = submission.data;
  const moderatedSteps = findModeratedChanges(space, wizard.values);
  const needsModeration = !isPublished(space) || moderatedSteps.length > 0;
  // Only the review shows all of these: changes from an earlier visit, uncovered bookings,
  // moderated changes, unfinished uploads.
  const needsReview =
    (isRestored && edit !== undefined) ||
    (isPublished(space) && edit?.values.availability !== undefined) ||
    moderatedSteps.some((name) => name !== step) ||
    (!photos.isComplete && step !== 'photos') ||
    (!documents.isComplete && step !== 'documents');
  useBackPress(step !== initialStep, () => wizard.setStep(initialStep));

  useEffect(() => {
    if (savedSpace) {
      showToast({ message: t(`spaceEditor.result.${getOutcome(savedSpace)}`) });
      navigation.goBack();
    }
  }, [savedSpace, navigation, t]);

  function buildReviewAction(label: string) {
    return step === 'review' ? undefined : { label, onPress: () => wizard.setStep('review') };
  }

  return (
    <>
      <AppBar title={t('spaceEditor.editTitle')} subtitle={space.title} leadingAction="close" />
      <WizardStep wizard={wizard} space={space} />
      <WizardActions
        wizard={wizard}
        backAction={needsReview ? undefined : buildReviewAction(t('spaceEditor.sections'))}
        nextAction={needsReview ? buildReviewAction(t('spaceEditor.reviewChanges')) : undefined}
        submitLabel={t(needsModeration ? 'spaceEditor.submit' : 'spaceEditor.saveChanges')}
        submission={submission}
      />
      <DiscardSheet
        hasChanges={edit !== undefined && !savedSpace}
        texts={t('common.discardChanges', { returnObjects: true })}
        onDiscard={discardEdit}
      />
    </>
  );
}
