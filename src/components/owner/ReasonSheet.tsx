import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { Chip, ConfirmationSheet, FormTextField } from '@/components/common';

const MAX_REASON_LENGTH = 500;

const reasonSchema = z.object({ reason: z.string().trim().min(1, 'errors.reason_required') });

type QuickReasonsProps = { control: Control<z.infer<typeof reasonSchema>>; reasons: string[] };

function QuickReasons({ control, reasons }: QuickReasonsProps) {
  const { field } = useController({ control, name: 'reason' });

  return (
    <View className="flex-row flex-wrap gap-2">
      {reasons.map((reason) => (
        <Chip
          key={reason}
          label={reason}
          isSelected={field.value === reason}
          onPress={() => field.onChange(reason)}
        />
      ))}
    </View>
  );
}

type ReasonSheetProps = Omit<ComponentProps<typeof ConfirmationSheet>, 'onConfirm'> & {
  quickReasons: string[];
  onSubmit: (reason: string) => void;
};

/** A confirmation that needs a reason for the driver. Closing the sheet keeps the typed text. */
export function ReasonSheet({ quickReasons, onSubmit, children, ...props }: ReasonSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: '' },
  });

  return (
    <ConfirmationSheet {...props} onConfirm={handleSubmit(({ reason }) => onSubmit(reason))}>
      {children}
      <QuickReasons control={control} reasons={quickReasons} />
      <FormTextField
        control={control}
        name="reason"
        label={t('owner.reasons.label')}
        placeholder={t('owner.reasons.placeholder')}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
    </ConfirmationSheet>
  );
}
