import type { ParseKeys } from 'i18next';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/common';
import type { SpaceForm } from '@/hooks/spaceEditor/useSpaceForm';
import type { SpaceFormValues } from '@/utils/spaceEditor/formValues';

/** The validation error of a field that has no text input. */
export function FormError({ form, name }: { form: SpaceForm; name: keyof SpaceFormValues }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control, name });
  const errorKey = errors[name]?.message as ParseKeys | undefined;

  return errorKey ? <FieldError message={t(errorKey)} /> : null;
}
