import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RefusalAlert, TextField } from '@/components/common';
import { useSendCode } from '@/hooks/auth/useSendCode';
import { formatPhone } from '@/utils/phones';

/** Takes the confirmation word, then sends the SMS code to `phone`. */
export function DeletionConfirmation({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sendCode = useSendCode('deleteAccount');
  const [text, setText] = useState('');
  const word = t('account.deletion.word');
  const isConfirmed = text.trim().toUpperCase() === word;

  function requestCode() {
    sendCode.mutate(phone, {
      onSuccess: (sentCode) => navigation.navigate('DeletionCode', sentCode),
    });
  }

  return (
    <>
      <TextField
        className="my-1"
        label={t('account.deletion.wordLabel', { word })}
        hint={t('account.deletion.wordHint', { phone: formatPhone(phone) })}
        textVariant="subtitle"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={32}
        value={text}
        onChangeText={setText}
        onSubmitEditing={isConfirmed ? requestCode : undefined}
      />
      <RefusalAlert error={sendCode.refusal} />
      <Button
        label={t('auth.getCode')}
        offlineLabel={t('common.connectToContinue')}
        variant="danger"
        isDisabled={!isConfirmed}
        isBusy={sendCode.isPending}
        onPress={requestCode}
      />
    </>
  );
}
