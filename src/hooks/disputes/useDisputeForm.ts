import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useOpenDispute } from './useDisputes';

import { useTemporaryUploads } from '@/hooks/uploads/useUploads';
import type { Dispute } from '@/services/disputeService';

export const MAX_PHOTO_COUNT = 5;

export const REASONS_BY_ROLE = {
  driver: ['cannotPark', 'notAsDescribed', 'damage', 'payment', 'other'],
  owner: ['overstay', 'damage', 'payment', 'other'],
} as const;

const disputeSchema = z.object({
  reason: z.enum([...REASONS_BY_ROLE.driver, ...REASONS_BY_ROLE.owner]),
  text: z.string().trim().min(1, 'disputes.form.textRequired'),
});

export function useDisputeForm(bookingId: string, onOpened: (dispute: Dispute) => void) {
  const form = useForm({ resolver: zodResolver(disputeSchema), defaultValues: { text: '' } });
  const uploads = useTemporaryUploads({ purpose: 'attachment', limit: MAX_PHOTO_COUNT });
  const opening = useOpenDispute(bookingId);

  return {
    control: form.control,
    uploads,
    opening,
    hasChanges: Boolean(form.formState.dirtyFields.text) || uploads.items.length > 0,
    submit: form.handleSubmit((values) =>
      opening.mutate({ ...values, photoIds: uploads.uploadIds }, { onSuccess: onOpened })
    ),
  };
}
