import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/components/auth/CodeEntry';
import { AppBar, InlineAlert, ListRow, Screen, ScreenScrollView, Text } from '@/components/common';
import { useDeleteAccount } from '@/hooks/account/useAccountDeletion';
import { useSendCode } from '@/hooks/auth/useSendCode';
import type { ScreenProps } from '@/navigation/types';

export function DeletionCodeScreen({ navigation, route }: ScreenProps<'DeletionCode'>) {
  const { t } = useTranslation();
  const resend = useSendCode('deleteAccount');
  const deletion = useDeleteAccount(route.params.phone);

  return (
    <Screen isPlain>
      <AppBar title={t('account.deletion.title')} />
      <ScreenScrollView>
        <Text role="heading" variant="headline" className="mt-2">
          {t('auth.codeTitle')}
        </Text>
        <InlineAlert tone="warning" icon="warning" message={t('account.deletion.codeWarning')} />
        <CodeEntry sentCode={route.params} resend={resend} verification={deletion}>
          <ListRow
            icon="arrow-undo-outline"
            color="primary"
            title={t('account.deletion.keepAccount')}
            onPress={navigation.popToTop}
          />
        </CodeEntry>
      </ScreenScrollView>
    </Screen>
  );
}
