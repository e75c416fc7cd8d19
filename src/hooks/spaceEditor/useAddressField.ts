import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AS_USER_INPUT, type SpaceForm } from './useSpaceForm';

import { findNearestAddress } from '@/services/nearestPlaceService';
import type { Place } from '@/services/placeService';
import type { Coordinates } from '@/utils/geography';

/** Keeps the address and the pin together. A moved pin never overwrites the owner's own wording. */
export function useAddressField(form: SpaceForm) {
  const address = useWatch({ control: form.control, name: 'address' });
  const [isOwnWording, setIsOwnWording] = useState(address !== '');
  const [isSearching, setIsSearching] = useState(false);
  const [movedPin, setMovedPin] = useState<Coordinates | null>(null);
  const { data: nearestAddress } = useQuery({
    queryKey: ['places', 'nearest', movedPin],
    queryFn: movedPin ? ({ signal }) => findNearestAddress(movedPin, signal) : skipToken,
    gcTime: 0,
  });

  useEffect(() => {
    if (nearestAddress !== undefined && !isOwnWording) {
      form.setValue('address', nearestAddress ?? '', {
        shouldDirty: true,
        shouldValidate: nearestAddress !== null,
      });
    }
  }, [form, isOwnWording, nearestAddress]);

  function typeAddress(text: string) {
    form.setValue('address', text, AS_USER_INPUT);
    setIsOwnWording(text !== '');
    setIsSearching(text.trim() !== '');
    setMovedPin(null);
  }

  function selectPlace({ label, lat, lon }: Place) {
    form.setValue('address', label, AS_USER_INPUT);
    form.setValue('position', { lat, lon }, AS_USER_INPUT);
    setIsOwnWording(false);
    setIsSearching(false);
    setMovedPin(null);
  }

  function movePin(position: Coordinates) {
    form.setValue('position', position, AS_USER_INPUT);
    setIsSearching(false);
    setMovedPin(position);
  }

  return {
    address,
    isSearching,
    isAddressUnknown: nearestAddress === null && address === '',
    /** The address at the pin, when the owner's wording differs from it. */
    proposedAddress: isOwnWording && nearestAddress !== address ? nearestAddress : null,
    typeAddress,
    selectPlace,
    movePin,
    endSearch: () => setIsSearching(false),
    acceptProposedAddress: () => setIsOwnWording(false),
  };
}
