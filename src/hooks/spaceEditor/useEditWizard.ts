import i18next from 'i18next';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useAutosave } from './useSpaceForm';
import { useSubmitListing } from './useSubmitListing';
import { useWizard } from './useWizard';

import { editSpace, type OwnedSpace } from '@/services/ownedSpaceService';
import {
  discardSpaceEdit,
  getSpaceEdit,
  saveSpaceEdit,
  useSpaceDraftStore,
} from '@/stores/spaceDraftStore';
import { showToast } from '@/stores/toastStore';
import {
  buildFormValues,
  findChangedValues,
  type SpaceFormValues,
} from '@/utils/spaceEditor/formValues';
import { applyEdit, hasEditConflict } from '@/utils/spaceEditor/spaceEdit';
import type { StepName } from '@/utils/spaceEditor/steps';

/** The wizard of an existing space. Its changed fields stay on the phone until saved or discarded. */
export function useEditWizard(space: OwnedSpace, initialStep: StepName) {
  const savedValues = useMemo(() => buildFormValues(space), [space]);
  const edit = useSpaceDraftStore((state) => state.edits[space.id]);
  const [isRestored] = useState(edit !== undefined);
  const [initialValues] = useState(() => applyEdit(savedValues, edit));
  const wizard = useWizard(initialValues, initialStep);
  const { form } = wizard;

  // Saving replaces the whole listing, so the form follows the server. This effect must precede
  // the autosave, which replaces the edit's `baseSpace`.
  useEffect(() => {
    const storedEdit = getSpaceEdit(space.id);
    if (storedEdit && hasEditConflict(savedValues, storedEdit)) {
      showToast({ message: i18next.t('spaceEditor.editConflict') });
    }
    form.setValues(findChangedValues(form.getValues(), applyEdit(savedValues, storedEdit)));
  }, [form, savedValues, space.id]);

  const saveEdit = useCallback(
    (values: SpaceFormValues) => {
      const changedValues = findChangedValues(savedValues, values);
      if (Object.keys(changedValues).length > 0) {
        saveSpaceEdit(space.id, { baseSpace: space, values: changedValues });
      } else {
        discardSpaceEdit(space.id);
      }
    },
    [savedValues, space]
  );
  useAutosave(form, saveEdit);

  const submission = useSubmitListing({
    form,
    sendListing: (listing) => editSpace(space.id, listing),
    onSubmitted: () => discardSpaceEdit(space.id),
  });

  function discardEdit() {
    // The form stays mounted during the closing transition and would save a finishing upload.
    form.reset(savedValues);
    discardSpaceEdit(space.id);
  }

  return { wizard, edit, isRestored, submission, discardEdit };
}
