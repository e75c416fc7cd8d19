import { buildFormValues, findChangedValues, type SpaceFormValues } from './formValues';

import type { OwnedSpace } from '@/services/ownedSpaceService';

/** The unsaved `values` of `baseSpace`, which is stored unformatted because the language may change. */
export type SpaceEdit = { baseSpace: OwnedSpace; values: Partial<SpaceFormValues> };

/** Apply `edit` to `savedValues`. A field that changed on the server since keeps the server's value. */
export function applyEdit(
  savedValues: SpaceFormValues,
  edit: SpaceEdit | undefined
): SpaceFormValues {
  if (!edit) {
    return savedValues;
  }
  const serverChanges = findChangedValues(buildFormValues(edit.baseSpace), savedValues);
  return { ...savedValues, ...edit.values, ...serverChanges };
}

/** Whether `applyEdit()` drops a value of `edit`. */
export function hasEditConflict(savedValues: SpaceFormValues, edit: SpaceEdit): boolean {
  const editedValues = { ...savedValues, ...edit.values };
  return Object.keys(findChangedValues(editedValues, applyEdit(savedValues, edit))).length > 0;
}
