import { AVAILABILITY_PRESETS, type AvailabilityRule } from './availability';

import type { Schemas } from '@/services/apiTypes';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { formatHundredths } from '@/utils/decimalInput';
import type { UploadFile } from '@/utils/uploadFile';

/** The wizard's fields as typed. Prices are rubles and dimensions are metres. */
export type SpaceFormValues = {
  address: string;
  position: { lat: number; lon: number } | null;
  title: string;
  type: Schemas['Space']['type'];
  evCharging: boolean;
  maxHeight: string;
  length: string;
  width: string;
  rules: string;
  accessInfo: string;
  pricePerHour: string;
  pricePerDay: string;
  instantBooking: boolean;
  availability: AvailabilityRule[];
  photos: UploadFile[];
  documents: UploadFile[];
};

export const EMPTY_FORM_VALUES: SpaceFormValues = {
  address: '',
  position: null,
  title: '',
  type: 'open',
  evCharging: false,
  maxHeight: '',
  length: '',
  width: '',
  rules: '',
  accessInfo: '',
  pricePerHour: '',
  pricePerDay: '',
  instantBooking: false,
  availability: AVAILABILITY_PRESETS.always,
  photos: [],
  documents: [],
};

/** Return the fields of `values` that differ from `savedValues`. */
export function findChangedValues(
  savedValues: SpaceFormValues,
  values: SpaceFormValues
): Partial<SpaceFormValues> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(savedValues[name as keyof SpaceFormValues])
  );
  return Object.fromEntries(changedEntries);
}

/** The fields that change only after moderation. */
export function buildTermValues(terms: OwnedSpace | Schemas['SpaceRevision']) {
  return {
    address: terms.address,
    position: { lat: terms.lat, lon: terms.lon },
    pricePerHour: formatHundredths(terms.pricePerHour),
    pricePerDay: formatHundredths(terms.pricePerDay),
    documents: terms.documents.map(({ id, name, mime }) => ({
      key: id,
      name,
      mime,
      uploadId: id,
      remote: { thumbnailUrl: null },
    })),
  };
}

/** The server refuses to resubmit a rejected move while paid bookings lock the address. */
function getEditedTerms(space: OwnedSpace): OwnedSpace | Schemas['SpaceRevision'] {
  const { revision, address, lat, lon } = space;
  if (revision?.status === 'rejected' && space.confirmedBookingCount > 0) {
    return { ...revision, address, lat, lon };
  }
  return revision ?? space;
}

/** An edit continues from the owner's last submission, including a revision that is not live. */
export function buildFormValues(space: OwnedSpace): SpaceFormValues {
  return {
    ...buildTermValues(getEditedTerms(space)),
    title: space.title,
    type: space.type,
    evCharging: space.evCharging,
    maxHeight: formatHundredths(space.maxHeightCm),
    length: formatHundredths(space.lengthCm),
    width: formatHundredths(space.widthCm),
    rules: space.rules,
    accessInfo: space.accessInfo,
    instantBooking: space.instantBooking,
    availability: space.availability.map(({ weekday, from, to }) => ({ weekday, from, to })),
    photos: space.photos.map(({ id, thumbnailUrl }) => ({
      key: id,
      name: '',
      mime: 'image/jpeg',
      uploadId: id,
      remote: { thumbnailUrl },
    })),
  };
}
