import { useTranslation } from 'react-i18next';

import { AppBar, Button, Screen, ScreenScrollView, Text } from '@/components/common';
import { NameForm } from '@/components/profile/NameForm';
import { useRegistration } from '@/hooks/auth/useSignIn';
import type { ScreenProps } from '@/navigation/types';
import { hasErrorCode } from '@/utils/apiError';

export function NameScreen({ navigation, route }: ScreenProps<'Name'>) {
  const { t } = useTranslation();
  const registration = useRegistration();

  return (
    <Screen isPlain>
      <AppBar />
      <ScreenScrollView gap={8}>
        <Text role="heading" variant="headline" className="mt-2">
          {t('auth.nameTitle')}
        </Text>
        <Text color="onSurfaceVariant" className="mb-4">
          {t('auth.nameMessage')}
        </Text>
        <NameForm
          submitLabel={t('auth.continue')}
          isBusy={registration.isPending}
          refusal={registration.refusal}
          onSubmit={(name) => registration.mutate({ ...route.params, name })}
        />
        {hasErrorCode(registration.refusal, 'code_expired') && (
          <Button label={t('auth.startAgain')} variant="text" onPress={navigation.goBack} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
