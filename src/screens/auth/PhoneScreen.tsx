import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AcceptanceSentence } from '@/components/account/AcceptanceSentence';
import { SignInHero } from '@/components/auth/SignInHero';
import { SignOutNotice } from '@/components/auth/SignOutNotice';
import { Button, Icon, Screen, ScreenScrollView, Text, TextField } from '@/components/common';
import { useSendCode } from '@/hooks/auth/useSendCode';
import { usePrefetchConfig } from '@/hooks/common/useConfig';
import type { ScreenProps } from '@/navigation/types';
import { useSessionStore } from '@/stores/sessionStore';
import { getErrorMessage, hasErrorCode } from '@/utils/apiError';
import {
  DEFAULT_CALLING_CODE,
  formatPhoneInput,
  isInternationalInput,
  parsePhoneInput,
} from '@/utils/phones';

function CallingCode() {
  return (
    <View className="border-r border-outlineVariant pr-2.5">
      <Text variant="subtitle">{DEFAULT_CALLING_CODE}</Text>
    </View>
  );
}

export function PhoneScreen({ navigation }: ScreenProps<'Phone'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [hasSubmittedInvalidPhone, setHasSubmittedInvalidPhone] = useState(false);
  const signOutReason = useSessionStore((state) => state.signOutReason);
  const sendCode = useSendCode('signIn');
  const phone = parsePhoneInput(text);
  // The map, which opens after sign-in, needs the default city before it can request pins.
  usePrefetchConfig();

  function changeText(newText: string) {
    setText(formatPhoneInput(newText));
    setHasSubmittedInvalidPhone(false);
    sendCode.reset();
  }

  function submitPhone() {
    if (phone) {
      sendCode.mutate(phone, { onSuccess: (sentCode) => navigation.navigate('Code', sentCode) });
    } else {
      setHasSubmittedInvalidPhone(true);
    }
  }

  function getFieldError(): string | undefined {
    if (hasSubmittedInvalidPhone || hasErrorCode(sendCode.refusal, 'validation_failed')) {
      return t('auth.invalidPhone');
    }
    return sendCode.refusal ? getErrorMessage(sendCode.refusal) : undefined;
  }

  const error = getFieldError();

  return (
    <Screen isPlain isEdgeToEdge>
      <ScreenScrollView gap={8}>
        <SignInHero />
        <Text role="heading" variant="headline">
          {t('auth.headline')}
        </Text>
        {signOutReason ? (
          <SignOutNotice reason={signOutReason} />
        ) : (
          <Text color="onSurfaceVariant">{t('auth.tagline')}</Text>
        )}
        <TextField
          className="mb-5 mt-4"
          label={t('auth.phone')}
          hint={t('auth.phoneHint')}
          error={error}
          leading={!isInternationalInput(text) && <CallingCode />}
          trailing={phone && !error && <Icon name="checkmark-circle" color="success" />}
          textVariant="subtitle"
          placeholder="900 000-00-00"
          autoComplete="tel"
          inputMode="tel"
          maxLength={32}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitPhone}
        />
        <Button
          label={t('auth.getCode')}
          offlineLabel={t('common.connectToContinue')}
          isBusy={sendCode.isPending}
          onPress={submitPhone}
        />
        <AcceptanceSentence />
      </ScreenScrollView>
    </Screen>
  );
}
