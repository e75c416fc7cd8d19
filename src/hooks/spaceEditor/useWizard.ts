import { useState } from 'react';
import { type FieldErrors, useWatch } from 'react-hook-form';

import { useFormUploads } from './useFormUploads';
import { useSpaceForm } from './useSpaceForm';

import { playErrorHaptic } from '@/utils/haptics';
import type { SpaceFormValues } from '@/utils/spaceEditor/formValues';
import { STEP_FIELDS, STEP_NAMES, type StepName } from '@/utils/spaceEditor/steps';

export type Wizard = ReturnType<typeof useWizard>;

/** The form, uploads and current step. Uploads continue while the owner is on another step. */
export function useWizard(initialValues: SpaceFormValues, initialStep: StepName) {
  const [step, setStep] = useState(initialStep);
  const form = useSpaceForm(initialValues);
  // useWatch() types every field as optional, although each has a default value.
  const values = useWatch({ control: form.control }) as SpaceFormValues;
  const photos = useFormUploads(form, 'photos');
  const documents = useFormUploads(form, 'documents');

  /** Go to `targetStep`. Going forward stops at the first step that has an invalid field. */
  async function advanceToStep(targetStep: StepName) {
    const passedSteps = STEP_NAMES.slice(STEP_NAMES.indexOf(step), STEP_NAMES.indexOf(targetStep));
    for (const passedStep of passedSteps) {
      if (!(await form.trigger(STEP_FIELDS[passedStep], { shouldFocus: true }))) {
        playErrorHaptic();
        setStep(passedStep);
        return;
      }
    }
    setStep(targetStep);
  }

  function showFirstError(errors: FieldErrors<SpaceFormValues>) {
    playErrorHaptic();
    setStep(STEP_NAMES.find((name) => STEP_FIELDS[name].some((field) => errors[field])) ?? step);
  }

  return { form, values, photos, documents, step, setStep, advanceToStep, showFirstError };
}
