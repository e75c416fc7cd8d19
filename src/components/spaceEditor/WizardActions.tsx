import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionBar,
  Button,
  type ButtonProps,
  IconActionButton,
  RefusalAlert,
  Text,
} from '@/components/common';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { useSubmitListing } from '@/hooks/spaceEditor/useSubmitListing';
import type { Wizard } from '@/hooks/spaceEditor/useWizard';

type Action = Pick<ButtonProps, 'label' | 'onPress'>;

type WizardActionsProps = {
  wizard: Wizard;
  backAction: Action | undefined;
  /** Replaces the submit button. */
  nextAction: Action | undefined;
  submitLabel: string;
  submission: ReturnType<typeof useSubmitListing>;
};

/** In a narrow window, the label would leave the primary button no room. */
function BackButton(action: Action) {
  return useIsNarrowWindow() ? (
    <IconActionButton {...action} icon="arrow-back" variant="filled" size={52} />
  ) : (
    <Button {...action} variant="neutral" />
  );
}

function SubmitButton({ wizard, submitLabel, submission }: WizardActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, photos, documents } = wizard;
  const items = [...photos.items, ...documents.items];
  const count = items.filter(({ status }) => status === 'uploading').length;

  return (
    <Button
      label={count > 0 ? t('spaceEditor.uploadingFiles', { count }) : submitLabel}
      isDisabled={!isOnline || !photos.isComplete || !documents.isComplete}
      isBusy={submission.isPending}
      onPress={form.handleSubmit((listing) => submission.mutate(listing), wizard.showFirstError)}
      className="flex-1"
    />
  );
}

export function WizardActions(props: WizardActionsProps) {
  const { backAction, nextAction } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <ActionBar>
      {!nextAction && <RefusalAlert error={props.submission.refusal} />}
      {!nextAction && !isOnline && (
        <Text variant="caption" className="text-center">
          {t('spaceEditor.offline')}
        </Text>
      )}
      <View className="flex-row items-center gap-3">
        {backAction && <BackButton {...backAction} />}
        {nextAction ? <Button {...nextAction} className="flex-1" /> : <SubmitButton {...props} />}
      </View>
    </ActionBar>
  );
}
