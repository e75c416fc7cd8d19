import * as Location from 'expo-location';

import type { Coordinates } from '@/utils/geography';

export type UserLocation =
  | { status: 'granted'; coordinates: Coordinates }
  | { status: 'denied' | 'unavailable'; coordinates?: undefined };

const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 15_000;

/** Resolve to `null` when location services are off or give no position in time. */
async function findPosition(options: Location.LocationOptions) {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return (
    recentPosition ??
    Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, ...options }),
      new Promise<null>((resolve) => setTimeout(() => resolve(null), POSITION_TIMEOUT_MS)),
    ])
  );
}

async function resolveLocation(
  permission: Location.LocationPermissionResponse,
  options: Location.LocationOptions
): Promise<UserLocation> {
  if (permission.status !== Location.PermissionStatus.GRANTED) {
    return { status: 'denied' };
  }
  const position = await findPosition(options).catch(() => null);
  if (!position) {
    return { status: 'unavailable' };
  }
  const { latitude, longitude } = position.coords;
  return { status: 'granted', coordinates: { lat: latitude, lon: longitude } };
}

/** Read the location without showing any system dialog. */
export async function readLocation(): Promise<UserLocation> {
  const permission = await Location.getForegroundPermissionsAsync();
  return resolveLocation(permission, { mayShowUserSettingsDialog: false });
}

/** Ask for the permission, and on Android for location services, where the system still allows. */
export async function requestLocation(): Promise<UserLocation> {
  const permission = await Location.requestForegroundPermissionsAsync();
  return resolveLocation(permission, { mayShowUserSettingsDialog: true });
}

/** Ask for the permission only when the user has never answered. */
export async function requestInitialLocation(): Promise<UserLocation> {
  const { status } = await Location.getForegroundPermissionsAsync();
  return status === Location.PermissionStatus.UNDETERMINED ? requestLocation() : readLocation();
}
