import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionBar,
  AppBar,
  Button,
  DiscardSheet,
  FieldError,
  FormTextField,
  ListGroup,
  ListRow,
  RefusalAlert,
  Screen,
  ScreenScrollView,
  Text,
} from '@/components/common';
import { DisputePhotoPicker } from '@/components/disputes/DisputePhotoPicker';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { MAX_PHOTO_COUNT, REASONS_BY_ROLE, useDisputeForm } from '@/hooks/disputes/useDisputeForm';
import type { ScreenProps } from '@/navigation/types';
import type { Dispute } from '@/services/disputeService';
import { showToast } from '@/stores/toastStore';
import { MAX_DISPUTE_TEXT_LENGTH } from '@/utils/disputes';

type ReasonFieldProps = {
  control: ReturnType<typeof useDisputeForm>['control'];
  reasons: readonly Dispute['reason'][];
};

function ReasonField({ control, reasons }: ReasonFieldProps) {
  const { t } = useTranslation();

  return (
    <Controller
      control={control}
      name="reason"
      render={({ field, fieldState }) => (
        <View role="radiogroup" aria-label={t('disputes.form.reason')} className="gap-1.5">
          <Text variant="label">{t('disputes.form.reason')}</Text>
          <ListGroup>
            {reasons.map((reason) => (
              <ListRow
                key={reason}
                title={t(`disputes.reasons.${reason}`)}
                isChecked={reason === field.value}
                onPress={() => field.onChange(reason)}
              />
            ))}
          </ListGroup>
          {fieldState.invalid && <FieldError message={t('disputes.form.reasonRequired')} />}
        </View>
      )}
    />
  );
}

export function DisputeScreen({ navigation, route }: ScreenProps<'Dispute'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { bookingId, viewerRole } = route.params;
  const { control, uploads, opening, hasChanges, submit } = useDisputeForm(bookingId, openThread);

  function openThread({ threadId }: Dispute) {
    navigation.replace('Thread', { threadId });
    showToast({ message: t('disputes.form.opened') });
  }

  return (
    <Screen>
      <AppBar title={t('disputes.form.title')} />
      <ScreenScrollView gap={16}>
        <Text color="onSurfaceVariant">{t('disputes.form.message')}</Text>
        <ReasonField control={control} reasons={REASONS_BY_ROLE[viewerRole]} />
        <FormTextField
          multiline
          control={control}
          name="text"
          label={t('disputes.form.text')}
          maxLength={MAX_DISPUTE_TEXT_LENGTH}
        />
        <DisputePhotoPicker
          label={t('disputes.form.photos', { limit: MAX_PHOTO_COUNT })}
          uploads={uploads}
        />
      </ScreenScrollView>
      <ActionBar>
        <RefusalAlert error={opening.refusal} />
        {isOnline && !uploads.isComplete && (
          <Text variant="caption" className="text-center">
            {t('disputes.form.uploadsUnfinished')}
          </Text>
        )}
        <Button
          label={t('disputes.form.send')}
          offlineLabel={t('safety.connectToSend')}
          isDisabled={!uploads.isComplete}
          isBusy={opening.isPending}
          onPress={submit}
        />
      </ActionBar>
      <DiscardSheet
        hasChanges={hasChanges}
        texts={t('disputes.discard', { returnObjects: true })}
      />
    </Screen>
  );
}
