import { useMemo, useState } from 'react';

import { useCreateBooking } from './useCreateBooking';
import { useQuote } from './useQuote';

import { useNow } from '@/hooks/common/useNow';
import type { Space } from '@/services/spaceService';
import type { Vehicle } from '@/services/vehicleService';
import { useLastVehicleStore } from '@/stores/lastVehicleStore';
import {
  findPeriodProblem,
  getInitialPeriod,
  type Interval,
  type IsoPeriod,
  type Schedule,
  serializePeriod,
} from '@/utils/bookingPeriods';

const CLOCK_INTERVAL_MS = 15_000;

export type BookingFormSource = {
  space: Space;
  intervals: Interval[];
  vehicles: Vehicle[];
  searchedPeriod?: IsoPeriod;
};

export type BookingFormState = ReturnType<typeof useBookingForm>;

export function useBookingForm({ space, intervals, vehicles, searchedPeriod }: BookingFormSource) {
  const now = useNow(CLOCK_INTERVAL_MS);
  const { timeZone } = space;
  const schedule: Schedule = useMemo(
    () => ({ intervals, timeZone, now }),
    [intervals, timeZone, now]
  );
  const [period, setPeriod] = useState(() => getInitialPeriod(schedule, searchedPeriod));
  const [note, setNote] = useState('');
  const lastVehicleId = useLastVehicleStore((state) => state.vehicleId);
  const vehicle = vehicles.find(({ id }) => id === lastVehicleId) ?? vehicles[0];

  const creation = useCreateBooking({
    spaceId: space.id,
    ...serializePeriod(period),
    plate: vehicle?.plate ?? '',
    note: note.trim(),
  });
  const periodProblem = findPeriodProblem(period, schedule);
  const quoteQuery = useQuote(space.id, period, periodProblem);
  // Sending the draft again settles whether the booking exists, so nothing may prevent that.
  const problem = creation.mayBeCreated ? null : periodProblem;
  const quote = quoteQuery.isEnabled || creation.mayBeCreated ? quoteQuery.data : undefined;

  return {
    schedule,
    period,
    setPeriod,
    note,
    setNote,
    vehicle,
    problem,
    quote,
    quoteQuery,
    creation,
  };
}
