import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Listing } from '@/services/ownedSpaceService';
import { spaceFormSchema } from '@/utils/spaceEditor/formSchema';
import type { SpaceFormValues } from '@/utils/spaceEditor/formValues';

export type SpaceForm = UseFormReturn<SpaceFormValues, unknown, Listing>;

/** Options for `setValue()` that treat the change like typed input. */
export const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

export function useSpaceForm(defaultValues: SpaceFormValues): SpaceForm {
  return useForm({ resolver: zodResolver(spaceFormSchema), defaultValues, mode: 'onChange' });
}

/** Call the memoized `saveValues` now and after every change of `form`. */
export function useAutosave(form: SpaceForm, saveValues: (values: SpaceFormValues) => void): void {
  useEffect(() => {
    // react-hook-form mutates its values in place, so `saveValues` gets a copy.
    const saveCopy = () => saveValues({ ...form.getValues() });
    saveCopy();
    return form.subscribe({ formState: { values: true }, callback: saveCopy });
  }, [form, saveValues]);
}
