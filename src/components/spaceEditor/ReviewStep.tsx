import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingConflicts } from './BookingConflicts';
import { UploadList } from './UploadList';

import { Button, Card, InlineAlert, ListGroup, ListRow, Text } from '@/components/common';
import { UploadPreview } from '@/components/uploads';
import type { SpaceForm } from '@/hooks/spaceEditor/useSpaceForm';
import type { UploadItem } from '@/hooks/uploads/useUploads';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { parseHundredths } from '@/utils/decimalInput';
import { isPublished } from '@/utils/listingStatus';
import { formatMoney } from '@/utils/numbers';
import { formatWeeklyHours } from '@/utils/spaceEditor/availability';
import { buildTermValues, type SpaceFormValues } from '@/utils/spaceEditor/formValues';
import { findModeratedChanges } from '@/utils/spaceEditor/moderation';
import type { StepName } from '@/utils/spaceEditor/steps';

function buildSummaries(values: SpaceFormValues, t: TFunction) {
  const prices = (['pricePerHour', 'pricePerDay'] as const).flatMap((name) => {
    const price = parseHundredths(values[name]);
    return price === null ? [] : t(`common.${name}`, { price: formatMoney(price) });
  });
  const details = [
    t(`common.spaceTypes.${values.type}`),
    values.evCharging && t('spaceEditor.fields.evCharging'),
  ];
  const bookingMode = values.instantBooking && t('spaceEditor.fields.instantBooking');
  const photoCount = t('spaceEditor.review.photoCount', { count: values.photos.length });
  return [
    { step: 'address', icon: 'location-outline', parts: [values.address] },
    { step: 'details', icon: 'car-outline', parts: details },
    { step: 'prices', icon: 'wallet-outline', parts: [...prices, bookingMode] },
    { step: 'availability', icon: 'time-outline', parts: [formatWeeklyHours(values.availability)] },
    { step: 'photos', icon: 'images-outline', parts: [photoCount] },
    {
      step: 'documents',
      icon: 'document-outline',
      parts: values.documents.map(({ name }) => name),
    },
  ] as const;
}

function ChangeSummary({ form, space, values }: ReviewStepProps & { space: OwnedSpace }) {
  const { t } = useTranslation();
  const stepNames = findModeratedChanges(space, values).map((step) =>
    t(`spaceEditor.steps.${step}.name`).toLowerCase()
  );

  if (stepNames.length === 0) {
    return <InlineAlert tone="success" icon="flash" message={t('spaceEditor.review.immediate')} />;
  }
  return (
    <View>
      <InlineAlert
        tone="tertiary"
        icon="hourglass"
        message={t('spaceEditor.review.moderated', { steps: stepNames.join(', ') })}
      />
      <Button
        label={t('spaceEditor.review.keepLiveTerms')}
        variant="text"
        size="small"
        onPress={() =>
          form.reset({ ...values, ...buildTermValues(space) }, { keepDefaultValues: true })
        }
      />
    </View>
  );
}

type ReviewStepProps = {
  form: SpaceForm;
  values: SpaceFormValues;
  space: OwnedSpace | undefined;
  uploadItems: UploadItem[];
  onSelectStep: (step: StepName) => void;
};

export function ReviewStep(props: ReviewStepProps) {
  const { values, space } = props;
  const { t } = useTranslation();
  const [cover] = values.photos;

  return (
    <>
      <UploadList items={props.uploadItems.filter(({ status }) => status !== 'uploaded')} />
      {space && isPublished(space) && <ChangeSummary {...props} space={space} />}
      {space && <BookingConflicts spaceId={space.id} availability={values.availability} />}
      <Card padding="compact" className="flex-row items-center gap-3">
        {cover && <UploadPreview file={cover} width={76} height={76} />}
        <Text variant="subtitle" className="flex-1">
          {values.title}
        </Text>
      </Card>
      <ListGroup>
        {buildSummaries(values, t).map(({ step, icon, parts }) => (
          <ListRow
            key={step}
            icon={icon}
            title={t(`spaceEditor.steps.${step}.name`)}
            subtitle={parts.filter(Boolean).join(' · ')}
            onPress={() => props.onSelectStep(step)}
          />
        ))}
      </ListGroup>
    </>
  );
}
