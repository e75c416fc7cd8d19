import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/components/auth/CodeEntry';
import { AppBar, ListRow, Screen, ScreenScrollView, Text } from '@/components/common';
import { useSendCode } from '@/hooks/auth/useSendCode';
import { useSignIn } from '@/hooks/auth/useSignIn';
import type { ScreenProps } from '@/navigation/types';

export function CodeScreen({ navigation, route }: ScreenProps<'Code'>) {
  const { t } = useTranslation();
  const { phone } = route.params;
  const resend = useSendCode('signIn');
  const signIn = useSignIn(phone, (code) => navigation.replace('Name', { phone, code }));

  return (
    <Screen isPlain>
      <AppBar />
      <ScreenScrollView gap={8}>
        <Text role="heading" variant="headline" className="mt-2">
          {t('auth.codeTitle')}
        </Text>
        <CodeEntry sentCode={route.params} resend={resend} verification={signIn}>
          <ListRow
            icon="call-outline"
            color="primary"
            title={t('auth.changePhone')}
            onPress={navigation.goBack}
          />
        </CodeEntry>
      </ScreenScrollView>
    </Screen>
  );
}
