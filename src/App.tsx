import '../global.css';
import '@/locales/i18n';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';

import { AppProviders } from '@/AppProviders';
import type { Adapters } from '@/adapters/Adapters';
import { useAppReadiness } from '@/hooks/app/useAppReadiness';
import { useQueryLifecycle } from '@/hooks/app/useQueryLifecycle';
import { AppNavigation } from '@/navigation/AppNavigation';
import { queryClient } from '@/services/queryClient';
import { invalidateRestoredQueries, persistOptions } from '@/services/queryPersistence';

export function App({ adapters }: { adapters: Adapters }) {
  const isReady = useAppReadiness();
  useQueryLifecycle();

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={invalidateRestoredQueries}>
      {isReady && (
        <AppProviders adapters={adapters}>
          <AppNavigation />
        </AppProviders>
      )}
    </PersistQueryClientProvider>
  );
}
