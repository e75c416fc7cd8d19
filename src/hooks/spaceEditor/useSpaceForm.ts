import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';

import type { Listing, OwnedSpace } from '@/services/ownedSpaceService';
import {
  discardSpaceDraft,
  saveSpaceDraft,
  type SpaceDraft,
  useSpaceDraftStore,
} from '@/stores/spaceDraftStore';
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

function loadInitialState(space: OwnedSpace | undefined, step: StepName): SpaceDraft {
  const blankDraft = { idempotencyKey: randomUUID(), step, values: EMPTY_FORM_VALUES };
  return space
    ? { ...blankDraft, values: buildFormValues(space) }
    : (useSpaceDraftStore.getState().draft ?? blankDraft);
}

/** The wizard's fields and current step. Without `space`, every change is saved as the draft. */
export function useSpaceForm(space: OwnedSpace | undefined, initialStep: StepName = 'address') {
  const [initialState] = useState(() => loadInitialState(space, initialStep));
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
      // The first step needs both fields, so a form without either has no other input.
      if (form.getValues('position') || form.getValues('address')) {
        // react-hook-form mutates its values in place, so the store gets a copy.
        saveSpaceDraft({ idempotencyKey, step, values: { ...form.getValues() } });
      } else {
        discardSpaceDraft();
      }
    }
    saveDraft();
    return form.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [form, idempotencyKey, isNew, step]);

  /**
   * Go to `targetStep`. Going forward stops at the first step that has an invalid field.
   * Memoized, because a new function resubscribes the Android back handler ahead of a sheet's.
   */
  const goToStep = useCallback(
    async (targetStep: StepName) => {
      const passedSteps = STEP_NAMES.slice(
        STEP_NAMES.indexOf(step),
        STEP_NAMES.indexOf(targetStep)
      );
      for (const passedStep of passedSteps) {
        if (!(await form.trigger(STEP_FIELDS[passedStep], { shouldFocus: true }))) {
          playErrorHaptic();
          setStep(passedStep);
          return;
        }
      }
      setStep(targetStep);
    },
    [form, step]
  );

  function showFirstError(errors: FieldErrors<SpaceFormValues>) {
    playErrorHaptic();
    setStep(STEP_NAMES.find((name) => STEP_FIELDS[name].some((field) => errors[field])) ?? step);
  }

  return { form, step, goToStep, showFirstError, idempotencyKey };
}
