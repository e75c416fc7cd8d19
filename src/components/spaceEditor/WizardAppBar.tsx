import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppBar, ConfirmationSheet, DiscardSheet, IconActionButton } from '@/components/common';
import type { SpaceForm } from '@/hooks/spaceEditor/useSpaceForm';
import { discardSpaceDraft, useSpaceDraftStore } from '@/stores/spaceDraftStore';
import { EMPTY_FORM_VALUES } from '@/utils/spaceEditor/formValues';
import { getStepNumber, STEP_NAMES, type StepName } from '@/utils/spaceEditor/steps';

function useProgressLabel(step: StepName): string {
  const { t } = useTranslation();
  return t('spaceEditor.progress', { number: getStepNumber(step), total: STEP_NAMES.length });
}

/** Closing keeps the draft, so only deleting it needs a confirmation. */
export function DraftAppBar({ form, step }: { form: SpaceForm; step: StepName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const progress = useProgressLabel(step);
  const hasDraft = useSpaceDraftStore((state) => state.draft !== null);
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteDraft() {
    setIsConfirming(false);
    navigation.goBack();
    // The form stays mounted during the closing transition and would save a finishing upload.
    form.reset(EMPTY_FORM_VALUES);
    discardSpaceDraft();
  }

  return (
    <>
      <AppBar
        title={t('spaceEditor.newTitle')}
        subtitle={hasDraft ? t('spaceEditor.draftSaved', { progress }) : progress}
        leadingAction="close"
        trailing={
          hasDraft && (
            <IconActionButton
              icon="trash-outline"
              label={t('spaceEditor.deleteDraft.action')}
              color="onSurfaceVariant"
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('spaceEditor.deleteDraft.title')}
        message={t('spaceEditor.deleteDraft.message')}
        confirmLabel={t('spaceEditor.deleteDraft.confirm')}
        onConfirm={deleteDraft}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

type EditAppBarProps = { form: SpaceForm; step: StepName; onReview: () => void };

/** An edit is not stored on the phone, so leaving with changes needs a confirmation. */
export function EditAppBar({ form, step, onReview }: EditAppBarProps) {
  const { t } = useTranslation();
  const progress = useProgressLabel(step);
  const { isDirty } = useFormState({ control: form.control });

  return (
    <>
      <AppBar
        title={t('spaceEditor.editTitle')}
        subtitle={progress}
        leadingAction="close"
        trailing={
          step !== 'review' && (
            <IconActionButton
              icon="checkmark-done"
              label={t('spaceEditor.reviewChanges')}
              color="primary"
              onPress={onReview}
            />
          )
        }
      />
      <DiscardSheet
        hasChanges={isDirty}
        texts={t('common.discardChanges', { returnObjects: true })}
      />
    </>
  );
}
