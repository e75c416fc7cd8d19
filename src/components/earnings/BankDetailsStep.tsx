import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  FormTextField,
  InlineAlert,
  RefusalAlert,
  ScreenScrollView,
  Text,
} from '@/components/common';
import { useEarnings } from '@/hooks/earnings/useEarnings';
import type { PayoutAccountForm } from '@/hooks/earnings/usePayoutAccountForm';
import { hasErrorCode } from '@/utils/apiError';

export function BankDetailsStep({ form }: { form: PayoutAccountForm }) {
  const { t } = useTranslation();
  const currentAccount = useEarnings().data?.payoutAccount;
  const { control, sendCode, setFocus } = form;

  return (
    <>
      <ScreenScrollView gap={16}>
        <Text color="onSurfaceVariant" className="mt-2">
          {t('earnings.account.introduction')}
        </Text>
        {currentAccount && (
          <InlineAlert tone="primary" message={t('earnings.account.current', currentAccount)} />
        )}
        <FormTextField
          control={control}
          name="recipientName"
          label={t('earnings.account.recipientName')}
          hint={t('earnings.account.recipientNameHint')}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          maxLength={160}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('bic')}
        />
        <FormTextField
          control={control}
          name="bic"
          label={t('earnings.account.bic')}
          hint={t('earnings.account.bicHint')}
          inputMode="numeric"
          maxLength={20}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('accountNumber')}
        />
        <FormTextField
          control={control}
          name="accountNumber"
          label={t('earnings.account.number')}
          hint={t('earnings.account.numberHint')}
          inputMode="numeric"
          maxLength={40}
        />
      </ScreenScrollView>
      <ActionBar>
        {!hasErrorCode(sendCode.refusal, 'validation_failed') && (
          <RefusalAlert error={sendCode.refusal} />
        )}
        <Button
          label={t('earnings.account.confirm')}
          offlineLabel={t('common.connectToContinue')}
          isBusy={sendCode.isPending}
          onPress={form.submitDetails}
        />
      </ActionBar>
    </>
  );
}
