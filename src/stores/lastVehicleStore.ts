import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';
import { subscribeToSignOut } from './sessionStore';

type LastVehicleState = { vehicleId: string | null };

/** The vehicle that the driver last chose for a booking. */
export const useLastVehicleStore = create<LastVehicleState>()(
  persist((): LastVehicleState => ({ vehicleId: null }), createPersistOptions('lastVehicle'))
);

export function setLastVehicle(vehicleId: string | null): void {
  useLastVehicleStore.setState({ vehicleId });
}

subscribeToSignOut(() => setLastVehicle(null));
