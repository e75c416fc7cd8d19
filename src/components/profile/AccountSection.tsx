import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileCard } from './ProfileCard';

import { InlineAlert, LoadingView, RetryAlert, Skeleton } from '@/components/common';
import { VehicleList } from '@/components/vehicles/VehicleList';
import { useProfile } from '@/hooks/profile/useProfile';
import { useVehicles } from '@/hooks/vehicles/useVehicles';

type SectionFallbackProps = {
  query: { isPaused: boolean; isFetching: boolean; isError: boolean; refetch: () => unknown };
  errorMessage: string;
};

/** Takes one card's space, so that the settings and sign-out stay usable without the server. */
function SectionFallback({ query, errorMessage }: SectionFallbackProps) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return <InlineAlert tone="neutral" icon="cloud-offline" message={t('common.offlineMessage')} />;
  }
  if (query.isError && !query.isFetching) {
    return <RetryAlert message={errorMessage} onRetry={query.refetch} />;
  }
  return (
    <View className="h-24">
      <LoadingView>
        <Skeleton className="h-24" />
      </LoadingView>
    </View>
  );
}

export function AccountSection({ onEdit }: { onEdit: () => void }) {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  const vehiclesQuery = useVehicles();

  return (
    <>
      {profileQuery.data ? (
        <ProfileCard profile={profileQuery.data} onEdit={onEdit} />
      ) : (
        <SectionFallback query={profileQuery} errorMessage={t('profile.loadFailed')} />
      )}
      {vehiclesQuery.data ? (
        <VehicleList vehicles={vehiclesQuery.data} />
      ) : (
        <SectionFallback query={vehiclesQuery} errorMessage={t('vehicles.loadFailed')} />
      )}
    </>
  );
}
