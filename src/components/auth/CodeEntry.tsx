import type { PropsWithChildren } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { CodeInput } from './CodeInput';

import { FieldError, ListGroup, ListRow, RefusalAlert, Text } from '@/components/common';
import { type CodeEntryOptions, useCodeEntry } from '@/hooks/auth/useCodeEntry';
import { useNow } from '@/hooks/common/useNow';
import { getErrorMessage } from '@/utils/apiError';
import { formatPhone } from '@/utils/phones';
import { formatCountdown } from '@/utils/time';

type ResendRowProps = { availableAt: number; isBusy: boolean; onPress: () => void };

function ResendRow({ availableAt, isBusy, onPress }: ResendRowProps) {
  const { t } = useTranslation();
  const remainingMs = availableAt - useNow(1000);

  if (remainingMs > 0) {
    const countdown = <Text variant="bodyBold">{formatCountdown(remainingMs)}</Text>;
    return <ListRow icon="refresh" title={t('auth.resendIn')} trailing={countdown} />;
  }
  return (
    <ListRow
      icon="refresh"
      color="primary"
      title={t('auth.resend')}
      trailing={isBusy && <ActivityIndicator size={18} />}
      onPress={isBusy ? undefined : onPress}
    />
  );
}

/** Takes an SMS code of any purpose. `children` are more rows under the resend row. */
export function CodeEntry({ children, ...options }: PropsWithChildren<CodeEntryOptions>) {
  const { t } = useTranslation();
  const { sentCode, resend, verification } = options;
  const entry = useCodeEntry(options);

  function getRefusalMessage(): string {
    if (entry.remainingAttempts === null) {
      return getErrorMessage(verification.refusal);
    }
    return entry.isLocked
      ? t('auth.codeLocked')
      : t('auth.wrongCode', { count: entry.remainingAttempts });
  }

  return (
    <View className="gap-3">
      <Text color="onSurfaceVariant" className="mb-3">
        <Trans
          i18nKey="auth.codeSentTo"
          values={{ phone: formatPhone(sentCode.phone) }}
          components={{ phone: <Text variant="bodyBold" /> }}
        />
      </Text>
      <CodeInput
        code={entry.code}
        isRefused={verification.refusal !== null}
        isLocked={entry.isLocked}
        onChangeText={entry.changeCode}
      />
      <View className="min-h-9">
        {verification.refusal && <FieldError message={getRefusalMessage()} />}
        {verification.isPending && <ActivityIndicator size={20} aria-label={t('common.loading')} />}
      </View>
      <ListGroup>
        <ResendRow
          // Remounting aligns the countdown's ticks with a new deadline.
          key={entry.resendAvailableAt}
          availableAt={entry.resendAvailableAt}
          isBusy={resend.isPending}
          onPress={entry.resendCode}
        />
        {children}
      </ListGroup>
      <RefusalAlert error={resend.refusal} />
    </View>
  );
}
