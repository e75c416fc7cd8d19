import { findChangedValues, type SpaceFormValues } from './formValues';

/** The unsaved `values` of an existing space, and the server's `baseValues` that they change. */
export type SpaceEdit = { baseValues: SpaceFormValues; values: Partial<SpaceFormValues> };

/** Apply `edit` to `savedValues`. A field that changed on the server since keeps the server's value. */
export function applyEdit(
  savedValues: SpaceFormValues,
  edit: SpaceEdit | undefined
): SpaceFormValues {
  if (!edit) {
    return savedValues;
  }
  return { ...savedValues, ...edit.values, ...findChangedValues(edit.baseValues, savedValues) };
}

/** Whether `applyEdit()` drops a value of `edit`. */
export function hasEditConflict(savedValues: SpaceFormValues, edit: SpaceEdit): boolean {
  const editedValues = { ...savedValues, ...edit.values };
  return Object.keys(findChangedValues(editedValues, applyEdit(savedValues, edit))).length > 0;
}
