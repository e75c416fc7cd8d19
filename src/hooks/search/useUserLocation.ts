import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import {
  readLocation,
  requestInitialLocation,
  requestLocation,
  type UserLocation,
} from '@/services/locationService';

const LOCATION_KEY = ['userLocation'];
const REFRESH_INTERVAL_MS = 15_000;

/**
 * The user's location, refreshed while the screen is in the foreground.
 *
 * `onInitialLocation` is called once, after the permission has been answered.
 */
export function useUserLocation(onInitialLocation: (location: UserLocation) => void) {
  const queryClient = useQueryClient();
  const [hasInitialLocation, setHasInitialLocation] = useState(false);
  const [isLocating, setIsLocating] = useState(false);

  // Refetching on focus also notices a permission that was changed in the phone's settings.
  const { data: location } = useQuery({
    queryKey: LOCATION_KEY,
    queryFn: readLocation,
    enabled: hasInitialLocation,
    subscribed: useIsFocused(),
    networkMode: 'always',
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });

  const handleInitialLocation = useEffectEvent((initialLocation: UserLocation) => {
    queryClient.setQueryData(LOCATION_KEY, initialLocation);
    setHasInitialLocation(true);
    onInitialLocation(initialLocation);
  });

  useEffect(() => {
    void requestInitialLocation().then((initialLocation) => handleInitialLocation(initialLocation));
  }, []);

  async function locateUser(): Promise<UserLocation> {
    setIsLocating(true);
    const newLocation = await requestLocation().finally(() => setIsLocating(false));
    queryClient.setQueryData(LOCATION_KEY, newLocation);
    return newLocation;
  }

  return { location, isLocating, locateUser };
}
