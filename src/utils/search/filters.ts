import { type Period, serializePeriod } from '@/utils/bookingPeriods';

/** An absent value leaves that filter off. */
export type SearchFilters = {
  period?: Period;
  covered?: boolean;
  evCharging?: true;
  maxPricePerHour?: number;
  minHeightCm?: number;
};

export function countActiveFilters(filters: SearchFilters): number {
  return Object.values(filters).filter((value) => value !== undefined).length;
}

export function convertToParameters({ period, ...otherFilters }: SearchFilters) {
  return { ...(period && serializePeriod(period)), ...otherFilters };
}
