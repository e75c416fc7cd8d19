import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppBar,
  EmptyView,
  QueryFallback,
  type QueryFallbackProps,
  Screen,
} from '@/components/common';
import { hasErrorCode } from '@/utils/apiError';

/** The screen for a space that is loading, failed to load, or is no longer listed. */
export function SpaceFallback({ query, skeleton }: QueryFallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen isPlain>
      <AppBar />
      {hasErrorCode(query.error, 'not_found') ? (
        <EmptyView
          illustration="noResults"
          title={t('space.unlistedTitle')}
          message={t('space.unlistedMessage')}
          action={{
            label: t('space.findAnother'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
          }}
        />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} errorTitle={t('space.loadFailed')} />
      )}
    </Screen>
  );
}
