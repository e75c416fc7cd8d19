import type { Coordinates } from '@/utils/geography';

export type ExternalAppsAdapter = {
  /** Rejects when the phone has no maps app. */
  openDirections: (destination: Coordinates) => Promise<void>;
  /** Show the system's share sheet. */
  shareText: (text: string) => Promise<void>;
};
