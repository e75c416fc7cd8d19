import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BankDetailsStep } from './BankDetailsStep';

import { CodeEntry } from '@/components/auth/CodeEntry';
import { DiscardSheet, ListRow, ScreenScrollView, Text } from '@/components/common';
import { usePayoutAccountForm } from '@/hooks/earnings/usePayoutAccountForm';
import { showToast } from '@/stores/toastStore';
import { playSuccessHaptic } from '@/utils/haptics';

/** Takes the bank details, then the code that is sent to `phone`, then closes the screen. */
export function PayoutAccountEditor({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = usePayoutAccountForm(phone);
  const isSaved = form.save.data?.isSaved;

  usePreventRemove(Boolean(form.sentCode) && !isSaved, () => {
    Keyboard.dismiss();
    form.editDetails();
  });

  useEffect(() => {
    if (isSaved) {
      playSuccessHaptic();
      showToast({ message: t('earnings.account.saved') });
      navigation.goBack();
    }
  }, [isSaved, navigation, t]);

  if (form.sentCode) {
    return (
      <ScreenScrollView gap={8}>
        <Text role="heading" variant="headline" className="mt-2">
          {t('auth.codeTitle')}
        </Text>
        <CodeEntry sentCode={form.sentCode} resend={form.sendCode} verification={form.save}>
          <ListRow
            icon="create-outline"
            color="primary"
            title={t('earnings.account.editDetails')}
            onPress={form.editDetails}
          />
        </CodeEntry>
      </ScreenScrollView>
    );
  }
  return (
    <>
      <BankDetailsStep form={form} />
      <DiscardSheet
        hasChanges={form.isDirty && !isSaved}
        texts={t('earnings.account.discard', { returnObjects: true })}
      />
    </>
  );
}
