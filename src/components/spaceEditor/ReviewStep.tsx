import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingConflicts } from './BookingConflicts';
import { UploadList } from './UploadList';

import {
  Button,
  Card,
  InlineAlert,
  ListGroup,
  ListRow,
  Text,
  Touchable,
} from '@/components/common';
import { UploadPreview } from '@/components/uploads';
import type { Wizard } from '@/hooks/spaceEditor/useWizard';
import type { OwnedSpace } from '@/services/ownedSpaceService';
import { useHasSpaceEdit } from '@/stores/spaceDraftStore';
import { parseHundredths } from '@/utils/decimalInput';
import { isPublished } from '@/utils/listingStatus';
import { formatMoney } from '@/utils/numbers';
import { findPreset, formatWeeklyHours } from '@/utils/spaceEditor/availability';
import { buildTermValues, type SpaceFormValues } from '@/utils/spaceEditor/formValues';
import { findModeratedChanges } from '@/utils/spaceEditor/moderation';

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
  const preset = findPreset(values.availability);
  const hours = [
    preset && t(`spaceEditor.availability.presets.${preset}`),
    formatWeeklyHours(values.availability),
  ];
  const photoCount = t('spaceEditor.review.photoCount', { count: values.photos.length });
  return [
    { step: 'address', icon: 'location-outline', parts: [values.address] },
    { step: 'details', icon: 'car-outline', parts: details },
    { step: 'prices', icon: 'wallet-outline', parts: [...prices, bookingMode] },
    { step: 'availability', icon: 'time-outline', parts: hours },
    { step: 'photos', icon: 'images-outline', parts: [photoCount] },
    {
      step: 'documents',
      icon: 'document-outline',
      parts: values.documents.map(({ name }) => name),
    },
  ] as const;
}

function ChangeSummary({ wizard, space }: { wizard: Wizard; space: OwnedSpace }) {
  const { t } = useTranslation();
  const { form, values } = wizard;
  const hasEdit = useHasSpaceEdit(space.id);
  const stepNames = findModeratedChanges(space, values).map((step) =>
    t(`spaceEditor.steps.${step}.name`).toLowerCase()
  );

  if (stepNames.length === 0) {
    return (
      hasEdit && (
        <InlineAlert
          tone="success"
          icon="checkmark-circle"
          message={t('spaceEditor.review.immediate')}
        />
      )
    );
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
        onPress={() => form.reset({ ...values, ...buildTermValues(space) })}
      />
    </View>
  );
}

export function ReviewStep({ wizard, space }: { wizard: Wizard; space: OwnedSpace | undefined }) {
  const { t } = useTranslation();
  const { values, setStep } = wizard;
  const uploadItems = [...wizard.photos.items, ...wizard.documents.items];
  const [cover] = values.photos;

  return (
    <>
      <UploadList items={uploadItems.filter(({ status }) => status !== 'uploaded')} />
      {space && isPublished(space) && <ChangeSummary wizard={wizard} space={space} />}
      {space && <BookingConflicts spaceId={space.id} availability={values.availability} />}
      <Touchable onPress={() => setStep('details')}>
        <Card padding="compact" className="flex-row items-center gap-3">
          {cover && <UploadPreview file={cover} width={76} height={76} />}
          <View className="flex-1 gap-0.5">
            <Text variant="subtitle" numberOfLines={3}>
              {values.title}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {values.accessInfo}
            </Text>
          </View>
        </Card>
      </Touchable>
      <ListGroup>
        {buildSummaries(values, t).map(({ step, icon, parts }) => (
          <ListRow
            key={step}
            icon={icon}
            title={t(`spaceEditor.steps.${step}.name`)}
            subtitle={parts.filter(Boolean).join(' · ')}
            onPress={() => setStep(step)}
          />
        ))}
      </ListGroup>
    </>
  );
}
