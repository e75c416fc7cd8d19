import i18next from 'i18next';

import type { SpaceFormValues } from './formValues';

export const STEP_NAMES = [
  'address',
  'details',
  'prices',
  'availability',
  'photos',
  'documents',
  'review',
] as const;

export type StepName = (typeof STEP_NAMES)[number];

export const STEP_FIELDS: Record<StepName, (keyof SpaceFormValues)[]> = {
  address: ['address', 'position'],
  details: ['title', 'type', 'evCharging', 'maxHeight', 'length', 'width', 'rules', 'accessInfo'],
  prices: ['pricePerHour', 'pricePerDay', 'instantBooking'],
  availability: ['availability'],
  photos: ['photos'],
  documents: ['documents'],
  review: [],
};

/** `Step 4 of 7` */
export function formatStepProgress(step: StepName): string {
  const number = STEP_NAMES.indexOf(step) + 1;
  return i18next.t('spaceEditor.progress', { number, total: STEP_NAMES.length });
}
