import { useTranslation } from 'react-i18next';

import { DraftDeletion } from './DraftDeletion';
import { SubmissionResult } from './SubmissionResult';
import { WizardActions } from './WizardActions';
import { WizardProgress } from './WizardProgress';
import { WizardStep } from './WizardStep';

import { AppBar } from '@/components/common';
import { useBackPress } from '@/hooks/common/useBackPress';
import { useDraftWizard } from '@/hooks/spaceEditor/useDraftWizard';
import { useSpaceDraftStore } from '@/stores/spaceDraftStore';
import { formatStepProgress, STEP_NAMES } from '@/utils/spaceEditor/steps';

/** The seven steps of a new space, in order. Closing keeps the draft, so it needs no question. */
export function DraftWizard() {
  const { t } = useTranslation();
  const { wizard, submission, discardDraft } = useDraftWizard();
  const hasDraft = useSpaceDraftStore((state) => state.draft !== null);
  const { step, advanceToStep } = wizard;
  const progress = formatStepProgress(step);
  const previousStep = STEP_NAMES[STEP_NAMES.indexOf(step) - 1];
  const nextStep = STEP_NAMES[STEP_NAMES.indexOf(step) + 1];
  const backAction = previousStep && {
    label: t('common.back'),
    onPress: () => wizard.setStep(previousStep),
  };
  useBackPress(backAction !== undefined && !submission.data, () => backAction?.onPress());

  if (submission.data) {
    return <SubmissionResult space={submission.data} />;
  }
  return (
    <>
      <AppBar
        title={t('spaceEditor.newTitle')}
        subtitle={hasDraft ? t('spaceEditor.draftSaved', { progress }) : progress}
        leadingAction="close"
        trailing={hasDraft && <DraftDeletion onDelete={discardDraft} />}
      />
      <WizardProgress step={step} onSelect={advanceToStep} />
      <WizardStep wizard={wizard} />
      <WizardActions
        wizard={wizard}
        backAction={backAction}
        nextAction={
          nextStep && {
            label: t('spaceEditor.next', {
              step: t(`spaceEditor.steps.${nextStep}.name`).toLowerCase(),
            }),
            onPress: () => advanceToStep(nextStep),
          }
        }
        submitLabel={t('spaceEditor.submit')}
        submission={submission}
      />
    </>
  );
}
