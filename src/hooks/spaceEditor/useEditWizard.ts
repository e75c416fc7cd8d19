import { useCallback, useState } from 'react';

import { useAutosave } from './useSpaceForm';
import { useSubmitListing } from './useSubmitListing';
import { useWizard } from './useWizard';

import { editSpace, type OwnedSpace } from '@/services/ownedSpaceService';
import { discardSpaceEdit, saveSpaceEdit, useSpaceDraftStore } from '@/stores/spaceDraftStore';
import {
  buildFormValues,
  findChangedValues,
  type SpaceFormValues,
} from '@/utils/spaceEditor/formValues';
import type { StepName } from '@/utils/spaceEditor/steps';

/** The wizard of an existing space. Its changed fields stay on the phone until saved or discarded. */
export function useEditWizard(space: OwnedSpace, initialStep: StepName) {
  const [savedValues] = useState(() => buildFormValues(space));
  const edit = useSpaceDraftStore((state) => state.edits[space.id]);
  const [initialValues] = useState({ ...savedValues, ...edit });
  const wizard = useWizard(initialValues, initialStep);

  const saveEdit = useCallback(
    (values: SpaceFormValues) => {
      const changedValues = findChangedValues(savedValues, values);
      if (Object.keys(changedValues).length > 0) {
        saveSpaceEdit(space.id, changedValues);
      } else {
        discardSpaceEdit(space.id);
      }
    },
    [savedValues, space.id]
  );
  useAutosave(wizard.form, saveEdit);

  const submission = useSubmitListing({
    form: wizard.form,
    sendListing: (listing) => editSpace(space.id, listing),
    onSubmitted: () => discardSpaceEdit(space.id),
  });

  function discardEdit() {
    // The form stays mounted during the closing transition and would save a finishing upload.
    wizard.form.reset(savedValues);
    discardSpaceEdit(space.id);
  }

  return { wizard, edit, submission, discardEdit };
}
