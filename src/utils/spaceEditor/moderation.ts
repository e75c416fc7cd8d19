import type { SpaceFormValues } from './formValues';
import type { StepName } from './steps';

import type { OwnedSpace } from '@/services/ownedSpaceService';
import { parseHundredths } from '@/utils/decimalInput';
import { isPublished } from '@/utils/listingStatus';

/** The steps whose changes to a published space wait for approval. */
export const MODERATED_STEPS = ['address', 'prices', 'documents'] as const satisfies StepName[];

function joinSorted(ids: (string | null)[]): string {
  return [...ids].sort().join();
}

/** Return the steps in which `values` differ from the live terms of a published `space`. */
export function findModeratedChanges(
  space: OwnedSpace | undefined,
  values: SpaceFormValues
): StepName[] {
  if (!space || !isPublished(space)) {
    return [];
  }
  const isChanged = {
    address:
      values.address.trim() !== space.address ||
      values.position?.lat !== space.lat ||
      values.position.lon !== space.lon,
    prices:
      parseHundredths(values.pricePerHour) !== space.pricePerHour ||
      parseHundredths(values.pricePerDay) !== space.pricePerDay,
    documents:
      joinSorted(values.documents.map(({ uploadId }) => uploadId)) !==
      joinSorted(space.documents.map(({ id }) => id)),
  };
  return MODERATED_STEPS.filter((step) => isChanged[step]);
}
