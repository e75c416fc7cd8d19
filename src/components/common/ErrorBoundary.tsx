import { ErrorBoundary as SentryErrorBoundary } from '@sentry/react-native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';
import { Screen } from './Screen';

function CrashView({ resetError }: { resetError: () => void }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyView
        illustration="error"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: resetError }}
      />
    </Screen>
  );
}

export function ErrorBoundary({ children }: PropsWithChildren) {
  return <SentryErrorBoundary fallback={CrashView}>{children}</SentryErrorBoundary>;
}
