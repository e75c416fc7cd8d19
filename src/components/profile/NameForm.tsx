import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { Button, DiscardSheet, FormTextField, RefusalAlert } from '@/components/common';

const nameSchema = z.object({ name: z.string().trim().min(1, 'profile.nameRequired') });

type NameFormProps = {
  initialName?: string;
  /** Asks before the screen closes with a changed name. */
  confirmsDiscard?: boolean;
  submitLabel: string;
  isBusy: boolean;
  refusal: Error | null;
  onSubmit: (name: string) => void;
};

export function NameForm({ initialName = '', ...props }: NameFormProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = handleSubmit(({ name }) => props.onSubmit(name));

  return (
    <View className="gap-5">
      <FormTextField
        control={control}
        name="name"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        textVariant="subtitle"
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        autoFocus={initialName === ''}
        enterKeyHint="done"
        maxLength={50}
        onSubmitEditing={props.isBusy ? undefined : () => submitForm()}
      />
      <RefusalAlert error={props.refusal} />
      <Button
        label={props.submitLabel}
        offlineLabel={t('common.connectToContinue')}
        isBusy={props.isBusy}
        onPress={submitForm}
      />
      {props.confirmsDiscard && (
        <DiscardSheet
          hasChanges={formState.isDirty}
          texts={t('common.discardChanges', { returnObjects: true })}
        />
      )}
    </View>
  );
}
