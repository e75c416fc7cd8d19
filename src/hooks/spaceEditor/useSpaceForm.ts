import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Listing, OwnedSpace } from '@/services/ownedSpaceService';
import { saveSpaceDraft, type SpaceDraft, useSpaceDraftStore } from '@/stores/spaceDraftStore';
import { playErrorHaptic } from '@/utils/haptics';
import { spaceFormSchema } from '@/utils/spaceEditor/formSchema';
import {
  buildFormValues,
  EMPTY_FORM_VALUES,
  type SpaceFormValues,
} from '@/utils/spaceEditor/formValues';
import { STEP_FIELDS, STEP_NAMES, type StepName } from '@/utils/spaceEditor/steps';

export type SpaceForm = UseFormReturn<SpaceFormValues, unknown, Listing>;

/** Options for `setValue()` that treat the change like typed input. */
export const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

function loadInitialState(space: OwnedSpace | undefined): SpaceDraft {
  const blankDraft = {
    idempotencyKey: randomUUID(),
    step: STEP_NAMES[0],
    values: EMPTY_FORM_VALUES,
  };
  return space
    ? { ...blankDraft, values: buildFormValues(space) }
    : (useSpaceDraftStore.getState().draft ?? blankDraft);
}

/** The wizard's fields and current step. Without `space`, every change is saved as the draft. */
export function useSpaceForm(space: OwnedSpace | undefined) {
  const [initialState] = useState(() => loadInitialState(space));
  const [step, setStep] = useState(initialState.step);
  const form: SpaceForm = useForm({
    resolver: zodResolver(spaceFormSchema),
    defaultValues: initialState.values,
    mode: 'onChange',
  });
  const { idempotencyKey } = initialState;
  const isNew = !space;

  useEffect(() => {
    if (!isNew) {
      return;
    }
    function saveDraft() {
      // Opening and closing the wizard leaves no empty draft behind.
      if (form.getValues('position') || form.getValues('address')) {
        // react-hook-form mutates its values in place, so the store gets a copy.
        saveSpaceDraft({ idempotencyKey, step, values: { ...form.getValues() } });
      }
    }
    saveDraft();
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [form, idempotencyKey, isNew, step]);

  /** Go to `targetStep`. Going forward stops at the first step that has an invalid field. */
  async function goToStep(targetStep: StepName) {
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

  return { form, step, goToStep, idempotencyKey };
}
