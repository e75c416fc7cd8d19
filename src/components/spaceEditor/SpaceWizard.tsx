import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AddressStep } from './AddressStep';
import { AvailabilityStep } from './AvailabilityStep';
import { DetailsStep } from './DetailsStep';
import { DocumentsStep } from './DocumentsStep';
import { PhotosStep } from './PhotosStep';
import { PricesStep } from './PricesStep';
import { ReviewStep } from './ReviewStep';
import { StepHeading } from './StepHeading';
import { WizardActions } from './WizardActions';
import { DraftAppBar, EditAppBar } from './WizardAppBar';
import { WizardProgress } from './WizardProgress';

import { ScreenScrollView } from '@/components/common';
import { useFormUploads } from '@/hooks/spaceEditor/useFormUploads';
import { useSpaceForm } from '@/hooks/spaceEditor/useSpaceForm';
import { useSubmitListing } from '@/hooks/spaceEditor/useSubmitListing';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { isPublished } from '@/utils/listingStatus';
import type { SpaceFormValues } from '@/utils/spaceEditor/formValues';
import { findModeratedChanges } from '@/utils/spaceEditor/moderation';
import type { StepName } from '@/utils/spaceEditor/steps';

type SpaceWizardProps = {
  space?: OwnedSpace;
  initialStep?: StepName;
  onSubmitted: (space: OwnedSpace) => void;
};

export function SpaceWizard({ space, initialStep, onSubmitted }: SpaceWizardProps) {
  const { t } = useTranslation();
  const { form, step, goToStep, showFirstError, idempotencyKey } = useSpaceForm(space, initialStep);
  // useWatch() types every field as optional, although each has a default value.
  const values = useWatch({ control: form.control }) as SpaceFormValues;
  // Uploads belong to the wizard, so they continue while the owner is on another step.
  const photos = useFormUploads(form, 'photos');
  const documents = useFormUploads(form, 'documents');
  const uploadItems = [...photos.items, ...documents.items];
  const submission = useSubmitListing({ form, spaceId: space?.id, idempotencyKey, onSubmitted });
  const needsModeration = !isPublished(space) || findModeratedChanges(space, values).length > 0;

  const stepContent: Record<StepName, ReactNode> = {
    address: <AddressStep form={form} isLocked={Boolean(space?.confirmedBookingCount)} />,
    details: <DetailsStep form={form} />,
    prices: <PricesStep form={form} />,
    availability: <AvailabilityStep form={form} spaceId={space?.id} />,
    photos: <PhotosStep form={form} uploads={photos} />,
    documents: <DocumentsStep form={form} uploads={documents} />,
    review: <ReviewStep {...{ form, values, space, uploadItems }} onSelectStep={goToStep} />,
  };

  return (
    <>
      {space ? (
        <EditAppBar form={form} step={step} onReview={() => goToStep('review')} />
      ) : (
        <DraftAppBar form={form} step={step} />
      )}
      <WizardProgress step={step} onSelect={goToStep} />
      <ScreenScrollView key={step} gap={16}>
        <StepHeading step={step} space={space} />
        {stepContent[step]}
      </ScreenScrollView>
      <WizardActions
        step={step}
        onSelectStep={goToStep}
        uploadItems={uploadItems}
        submitLabel={t(needsModeration ? 'spaceEditor.submit' : 'spaceEditor.saveChanges')}
        submission={submission}
        onSubmit={form.handleSubmit((listing) => submission.mutate(listing), showFirstError)}
      />
    </>
  );
}
