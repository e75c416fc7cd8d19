import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';

import { ActionBar, Button, RefusalAlert, Text } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { UploadItem } from '@/hooks/uploads/useUploads';
import { STEP_NAMES, type StepName } from '@/utils/spaceEditor/steps';

type WizardActionsProps = {
  step: StepName;
  onSelectStep: (step: StepName) => void;
  uploadItems: UploadItem[];
  submitLabel: string;
  submission: { isPending: boolean; refusal: Error | null };
  onSubmit: () => void;
};

function SubmitButton({ uploadItems, submitLabel, submission, onSubmit }: WizardActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = uploadItems.filter(({ status }) => status === 'uploading').length;

  return (
    <Button
      label={count > 0 ? t('spaceEditor.uploadingFiles', { count }) : submitLabel}
      isDisabled={!isOnline || uploadItems.some(({ status }) => status !== 'uploaded')}
      isBusy={submission.isPending}
      onPress={onSubmit}
      className="flex-1"
    />
  );
}

export function WizardActions(props: WizardActionsProps) {
  const { step, onSelectStep } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const previousStep = STEP_NAMES[STEP_NAMES.indexOf(step) - 1];
  const nextStep = STEP_NAMES[STEP_NAMES.indexOf(step) + 1];

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (previousStep) {
          onSelectStep(previousStep);
        }
        return previousStep !== undefined;
      });
      return () => subscription.remove();
    }, [previousStep, onSelectStep])
  );

  return (
    <ActionBar>
      {!nextStep && <RefusalAlert error={props.submission.refusal} />}
      {!nextStep && !isOnline && (
        <Text variant="caption" className="text-center">
          {t('spaceEditor.offline')}
        </Text>
      )}
      <View className="flex-row gap-3">
        {previousStep && (
          <Button
            label={t('common.back')}
            variant="neutral"
            onPress={() => onSelectStep(previousStep)}
          />
        )}
        {nextStep ? (
          <Button
            label={t('spaceEditor.next', {
              step: t(`spaceEditor.steps.${nextStep}.name`).toLowerCase(),
            })}
            onPress={() => onSelectStep(nextStep)}
            className="flex-1"
          />
        ) : (
          <SubmitButton {...props} />
        )}
      </View>
    </ActionBar>
  );
}
