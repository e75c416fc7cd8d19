import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { Button, FormTextField, RefusalAlert, useUnsavedInput } from '@/components/common';
import { useSaveVehicle } from '@/hooks/vehicles/useVehicles';
import type { Vehicle } from '@/services/vehicleService';
import { getErrorMessage, hasErrorCode } from '@/utils/apiError';

const heightSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, 'vehicles.invalidHeight')
  .transform((text) => (text ? Number(text) : null))
  .pipe(z.number().min(50, 'vehicles.invalidHeight').max(500, 'vehicles.invalidHeight').nullable());

// The server normalizes the plate and decides whether its format is valid.
const vehicleSchema = z.object({
  plate: z.string().trim().min(1, 'vehicles.plateRequired'),
  label: z.string().trim(),
  heightCm: heightSchema,
});

function getPlateError(refusal: Error | null, t: TFunction): string | undefined {
  if (hasErrorCode(refusal, 'validation_failed')) {
    return t('vehicles.invalidPlate');
  }
  return hasErrorCode(refusal, 'duplicate_vehicle') ? getErrorMessage(refusal) : undefined;
}

type VehicleFormProps = {
  /** Omit to add a vehicle. */
  vehicle?: Vehicle;
  onSaved: (vehicle: Vehicle) => void;
};

export function VehicleForm({ vehicle, onSaved }: VehicleFormProps) {
  const { t } = useTranslation();
  const saveVehicle = useSaveVehicle(vehicle?.id);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(vehicleSchema),
    defaultValues: {
      plate: vehicle?.plate ?? '',
      label: vehicle?.label ?? '',
      heightCm: String(vehicle?.heightCm ?? ''),
    },
  });
  useUnsavedInput(formState.isDirty);
  const submitForm = handleSubmit((fields) => saveVehicle.mutate(fields, { onSuccess: onSaved }));
  const plateError = getPlateError(saveVehicle.refusal, t);

  return (
    <View className="gap-4">
      <FormTextField
        control={control}
        name="plate"
        label={t('vehicles.plate')}
        hint={t('vehicles.plateHint')}
        error={plateError}
        placeholder="А 123 ВС 777"
        textVariant="subtitle"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        maxLength={24}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('label')}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('vehicles.label')}
        placeholder={t('vehicles.labelPlaceholder')}
        maxLength={40}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('heightCm')}
      />
      <FormTextField
        control={control}
        name="heightCm"
        label={t('vehicles.height')}
        hint={t('vehicles.heightHint')}
        inputMode="numeric"
        maxLength={5}
        returnKeyType="done"
      />
      {!plateError && <RefusalAlert error={saveVehicle.refusal} />}
      <Button
        label={t('common.save')}
        offlineLabel={t('vehicles.connectToSave')}

        isBusy={saveVehicle.isPending}
        onPress={submitForm}
      />
    </View>
  );
}
