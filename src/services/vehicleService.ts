import type { Schemas } from './apiTypes';
import { httpClient } from './httpClient';

export type Vehicle = Schemas['Vehicle'];
export type VehicleFields = Schemas['SaveVehicleRequest'];

export async function fetchVehicles(signal: AbortSignal): Promise<Vehicle[]> {
  const response = await httpClient.get<Vehicle[]>('/me/vehicles', { signal });
  return response.data;
}

export async function createVehicle(fields: VehicleFields): Promise<Vehicle> {
  const response = await httpClient.post<Vehicle>('/me/vehicles', fields);
  return response.data;
}

export async function updateVehicle(vehicleId: string, fields: VehicleFields): Promise<Vehicle> {
  const response = await httpClient.put<Vehicle>(`/me/vehicles/${vehicleId}`, fields);
  return response.data;
}

export async function deleteVehicle(vehicleId: string): Promise<void> {
  await httpClient.delete(`/me/vehicles/${vehicleId}`);
}
