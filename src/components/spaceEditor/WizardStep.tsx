import type { ReactNode } from 'react';

import { AddressStep } from './AddressStep';
import { AvailabilityStep } from './AvailabilityStep';
import { DetailsStep } from './DetailsStep';
import { DocumentsStep } from './DocumentsStep';
import { PhotosStep } from './PhotosStep';
import { PricesStep } from './PricesStep';
import { ReviewStep } from './ReviewStep';
import { StepHeading } from './StepHeading';

import { ScreenScrollView } from '@/components/common';
import type { Wizard } from '@/hooks/spaceEditor/useWizard';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import type { StepName } from '@/utils/spaceEditor/steps';

/** The heading and fields of the current step. `space` is the existing space being edited. */
export function WizardStep({ wizard, space }: { wizard: Wizard; space?: OwnedSpace }) {
  const { form, step } = wizard;
  const stepContent: Record<StepName, ReactNode> = {
    address: <AddressStep form={form} isLocked={Boolean(space?.confirmedBookingCount)} />,
    details: <DetailsStep form={form} />,
    prices: <PricesStep form={form} />,
    availability: <AvailabilityStep form={form} spaceId={space?.id} />,
    photos: <PhotosStep form={form} uploads={wizard.photos} />,
    documents: <DocumentsStep form={form} uploads={wizard.documents} />,
    review: <ReviewStep wizard={wizard} space={space} />,
  };

  return (
    <ScreenScrollView key={step} gap={16}>
      <StepHeading step={step} space={space} />
      {stepContent[step]}
    </ScreenScrollView>
  );
}
