import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiMutation } from '@/hooks/common/useApiMutation';
import {
  createVehicle,
  deleteVehicle,
  fetchVehicles,
  updateVehicle,
  type VehicleFields,
} from '@/services/vehicleService';

const VEHICLES_KEY = ['vehicles'];

export function useVehicles() {
  return useQuery({
    queryKey: VEHICLES_KEY,
    queryFn: ({ signal }) => fetchVehicles(signal),
    meta: { isPersisted: true },
  });
}

/** Update the vehicle with `vehicleId`, or create one if `vehicleId` is undefined. */
export function useSaveVehicle(vehicleId: string | undefined) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (fields: VehicleFields) =>
      vehicleId ? updateVehicle(vehicleId, fields) : createVehicle(fields),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: VEHICLES_KEY }),
  });
}

export function useDeleteVehicle() {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: deleteVehicle,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: VEHICLES_KEY }),
  });
}
