import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert, ListGroup, ListRow, Text, TextField } from '@/components/common';
import { VehicleRow } from '@/components/vehicles/VehicleRow';
import type { Vehicle } from '@/services/vehicleService';
import { formatLength } from '@/utils/numbers';

const MAX_NOTE_LENGTH = 500;

type VehicleAndNoteProps = {
  vehicle: Vehicle | undefined;
  maxHeightCm: number | null;
  note: string;
  onChooseVehicle: () => void;
  onNoteChange: (note: string) => void;
};

function ChosenVehicleRow({ vehicle, onChooseVehicle }: VehicleAndNoteProps) {
  const { t } = useTranslation();
  if (!vehicle) {
    return (
      <ListRow
        icon="add-circle-outline"
        color="primary"
        title={t('bookingForm.addVehicle')}
        onPress={onChooseVehicle}
      />
    );
  }
  return (
    <VehicleRow
      vehicle={vehicle}
      trailing={
        <Text variant="label" color="primary">
          {t('bookingForm.changeVehicle')}
        </Text>
      }
      onPress={onChooseVehicle}
    />
  );
}

function HeightWarning({ vehicle, maxHeightCm }: VehicleAndNoteProps) {
  const { t } = useTranslation();
  if (!vehicle?.heightCm || maxHeightCm === null || vehicle.heightCm <= maxHeightCm) {
    return null;
  }
  const heights = {
    vehicleHeight: formatLength(vehicle.heightCm),
    maxHeight: formatLength(maxHeightCm),
  };
  return (
    <InlineAlert tone="warning" icon="warning" message={t('bookingForm.vehicleTooTall', heights)} />
  );
}

export function VehicleAndNote(props: VehicleAndNoteProps) {
  const { t } = useTranslation();
  const [isNoteOpen, setIsNoteOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ChosenVehicleRow {...props} />
        {isNoteOpen ? (
          <TextField
            autoFocus
            multiline
            label={t('bookingForm.note')}
            placeholder={t('bookingForm.notePlaceholder')}
            maxLength={MAX_NOTE_LENGTH}
            value={props.note}
            onChangeText={props.onNoteChange}
            className="px-4 pb-4 pt-3"
          />
        ) : (
          <ListRow
            icon="create-outline"
            title={t('bookingForm.addNote')}
            onPress={() => setIsNoteOpen(true)}
          />
        )}
      </ListGroup>
      <HeightWarning {...props} />
    </>
  );
}
