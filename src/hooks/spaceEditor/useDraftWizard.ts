import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';

import { useAutosave } from './useSpaceForm';
import { useSubmitListing } from './useSubmitListing';
import { useWizard } from './useWizard';

import { type OwnedSpace, submitSpace } from '@/services/ownedSpaceService';
import {
  discardSpaceDraft,
  saveSpaceDraft,
  type SpaceDraft,
  useSpaceDraftStore,
} from '@/stores/spaceDraftStore';
import {
  buildFormValues,
  EMPTY_FORM_VALUES,
  type SpaceFormValues,
} from '@/utils/spaceEditor/formValues';

function buildDraft(values: SpaceFormValues): SpaceDraft {
  return { idempotencyKey: randomUUID(), step: 'address', values };
}

/** Start a draft from `space`, without the fields that tell two spaces apart. */
export function saveSimilarDraft(space: OwnedSpace): void {
  saveSpaceDraft(buildDraft({ ...buildFormValues(space), title: '', photos: [], documents: [] }));
}

/** The wizard of a new space. Every change is saved as the draft. */
export function useDraftWizard() {
  const [initialDraft] = useState(
    () => useSpaceDraftStore.getState().draft ?? buildDraft(EMPTY_FORM_VALUES)
  );
  const wizard = useWizard(initialDraft.values, initialDraft.step);
  const { idempotencyKey } = initialDraft;
  const { form, step } = wizard;

  const saveDraft = useCallback(
    (values: SpaceFormValues) => {
      // The first step needs both fields, so a form without either has no other input.
      if (values.position || values.address) {
        saveSpaceDraft({ idempotencyKey, step, values });
      } else {
        discardSpaceDraft();
      }
    },
    [idempotencyKey, step]
  );
  useAutosave(form, saveDraft);

  const submission = useSubmitListing({
    form,
    sendListing: (listing) => submitSpace(listing, idempotencyKey),
    onSubmitted: discardSpaceDraft,
  });

  function discardDraft() {
    // The form stays mounted during the closing transition and would save a finishing upload.
    form.reset(EMPTY_FORM_VALUES);
    discardSpaceDraft();
  }

  return { wizard, submission, discardDraft };
}
