import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { requestCode, type SentCode } from '@/hooks/auth/useSendCode';
import { bookingKeys } from '@/hooks/bookings/bookingQueries';
import { useApiMutation } from '@/hooks/common/useApiMutation';
import { changePayoutAccount, sendPayoutAccountCode } from '@/services/earningsService';
import { hasErrorCode } from '@/utils/apiError';

const requiredText = z.string().trim().min(1, 'earnings.account.errors.required');

// The server normalizes the details and decides whether they are valid.
const detailsSchema = z.object({
  recipientName: requiredText,
  bic: requiredText,
  accountNumber: requiredText,
});

type FieldErrors = Partial<Record<keyof z.infer<typeof detailsSchema>, [{ code: string }]>>;

/** The details stay in the form while `sentCode` is set and the user enters the SMS code. */
export function usePayoutAccountForm(phone: string) {
  const queryClient = useQueryClient();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { recipientName: '', bic: '', accountNumber: '' },
  });

  function showFieldErrors(error: Error) {
    if (!hasErrorCode(error, 'validation_failed')) {
      return;
    }
    for (const name of detailsSchema.keyof().options) {
      const code = (error.details.fields as FieldErrors)[name]?.[0].code;
      if (code) {
        setError(name, { message: `earnings.account.errors.${code}` }, { shouldFocus: true });
      }
    }
  }

  const sendCode = useApiMutation({
    mutationFn: (recipientPhone: string) =>
      requestCode(recipientPhone, () => sendPayoutAccountCode(getValues())),
    onSuccess: setSentCode,
    onError: showFieldErrors,
  });
  const save = useApiMutation({
    mutationFn: async (code: string) => {
      await changePayoutAccount({ ...getValues(), code });
      // The earnings and the deletion preview are both cached under this prefix.
      void queryClient.invalidateQueries({ queryKey: bookingKeys.lists });
      return { isSaved: true };
    },
  });

  function editDetails() {
    save.reset();
    setSentCode(null);
  }

  return {
    control,
    setFocus,
    isDirty: formState.isDirty,
    submitDetails: handleSubmit(() => sendCode.mutate(phone)),
    editDetails,
    sentCode,
    sendCode,
    save,
  };
}

export type PayoutAccountForm = ReturnType<typeof usePayoutAccountForm>;
