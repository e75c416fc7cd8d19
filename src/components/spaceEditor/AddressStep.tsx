import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FormError } from './FormError';

import { Button, Card, FormTextField, Icon, QueryFallback } from '@/components/common';
import { MapView } from '@/components/map/MapView';
import { PlaceSuggestionList } from '@/components/places/PlaceSuggestionList';
import { useConfig } from '@/hooks/common/useConfig';
import { MAX_PLACE_QUERY_LENGTH, usePlaceSuggestions } from '@/hooks/places/usePlaceSuggestions';
import { useAddressField } from '@/hooks/spaceEditor/useAddressField';
import type { SpaceForm } from '@/hooks/spaceEditor/useSpaceForm';
import type { Place } from '@/services/placeService';
import type { Coordinates, MapCamera } from '@/utils/geography';
import { LIMITS } from '@/utils/spaceEditor/formSchema';

const CITY_ZOOM = 13;
const BUILDING_ZOOM = 17;
const PIN_SIZE = 44;

type PinMapProps = { camera: MapCamera; isLocked: boolean; onMove: (center: Coordinates) => void };

/** The pin stays at the centre and the map moves beneath it, so a finger never covers it. */
function PinMap({ camera, isLocked, onMove }: PinMapProps) {
  function handleViewportChange({ center }: MapCamera, cause: 'gesture' | 'camera') {
    if (cause === 'gesture') {
      onMove(center);
    }
  }

  return (
    <View
      pointerEvents={isLocked ? 'none' : 'auto'}
      className="min-h-64 flex-1 overflow-hidden rounded-card border border-outlineVariant">
      <MapView camera={camera} onViewportChange={handleViewportChange} />
      <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
        <View className="absolute h-2 w-4 rounded-full bg-inverseSurface opacity-30" />
        <View style={{ marginBottom: PIN_SIZE }}>
          <Icon name="location" size={PIN_SIZE} color="primary" />
        </View>
      </View>
    </View>
  );
}

type AddressStepProps = { form: SpaceForm; isLocked: boolean };

function AddressFields(props: AddressStepProps & { initialCamera: MapCamera }) {
  const { form, isLocked } = props;
  const { t } = useTranslation();
  const [camera, setCamera] = useState(props.initialCamera);
  const field = useAddressField(form);
  const searchText = field.isSearching ? field.address.slice(0, MAX_PLACE_QUERY_LENGTH) : '';
  const suggestions = usePlaceSuggestions(searchText, camera.center);

  function selectPlace(place: Place) {
    Keyboard.dismiss();
    field.selectPlace(place);
    setCamera({ center: { lat: place.lat, lon: place.lon }, zoom: BUILDING_ZOOM });
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="address"
        label={t('spaceEditor.fields.address')}
        placeholder={t('spaceEditor.placeholders.address')}
        hint={field.isAddressUnknown ? t('spaceEditor.address.unknown') : undefined}
        leading={
          <Icon
            name={isLocked ? 'lock-closed-outline' : 'search'}
            size={20}
            color="onSurfaceVariant"
          />
        }
        maxLength={LIMITS.address}
        editable={!isLocked}
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="done"
        onChangeText={field.typeAddress}
        onSubmitEditing={field.endSearch}
      />
      {field.address !== '' && <FormError form={form} name="position" />}
      {field.isSearching && (
        <Card padding="none" className="overflow-hidden">
          <PlaceSuggestionList query={suggestions} onSelect={selectPlace} />
        </Card>
      )}
      <PinMap camera={camera} isLocked={isLocked} onMove={field.movePin} />
      {field.proposedAddress ? (
        <Button
          label={t('spaceEditor.address.use', { address: field.proposedAddress })}
          variant="tonal"
          size="small"
          onPress={field.acceptProposedAddress}
        />
      ) : null}
    </>
  );
}

export function AddressStep(props: AddressStepProps) {
  const config = useConfig();
  const position = props.form.getValues('position');
  const center = position ?? config.data?.defaultCity;

  if (!center) {
    return <QueryFallback query={config} />;
  }
  const initialCamera = { center, zoom: position ? BUILDING_ZOOM : CITY_ZOOM };
  return <AddressFields {...props} initialCamera={initialCamera} />;
}
