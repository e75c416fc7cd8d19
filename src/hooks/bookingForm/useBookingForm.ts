import { useState } from 'react';

import { useQuotedBooking } from './useQuotedBooking';
import { useSchedule } from './useSchedule';

import { useQuotedSeries } from '@/hooks/series/useQuotedSeries';
import type { Space } from '@/services/spaceService';
import type { Vehicle } from '@/services/vehicleService';
import { useLastVehicleStore } from '@/stores/lastVehicleStore';
import { getInitialPeriod, type Interval, type IsoPeriod } from '@/utils/bookingPeriods';
import { createRepeat, type Repeat } from '@/utils/series';

export type BookingFormSource = {
  space: Space;
  intervals: Interval[];
  vehicles: Vehicle[];
  searchedPeriod?: IsoPeriod;
  /** Opens the form with Repeat on. */
  repeatWeekdays?: number[];
};

export function useBookingForm(source: BookingFormSource) {
  const { space, intervals, vehicles, searchedPeriod, repeatWeekdays } = source;
  const schedule = useSchedule(intervals, space.timeZone);
  const [period, setPeriod] = useState(() => getInitialPeriod(schedule, searchedPeriod));
  const [repeat, setRepeat] = useState<Repeat | null>(
    repeatWeekdays ? createRepeat(repeatWeekdays) : null
  );
  const [note, setNote] = useState('');
  const lastVehicleId = useLastVehicleStore((state) => state.vehicleId);
  const vehicle = vehicles.find(({ id }) => id === lastVehicleId) ?? vehicles[0];

  const details = { spaceId: space.id, plate: vehicle?.plate ?? '', note: note.trim() };
  const single = useQuotedBooking({ schedule, period, details });
  const series = useQuotedSeries({ schedule, period, details }, repeat);

  return { schedule, period, setPeriod, repeat, setRepeat, note, setNote, vehicle, single, series };
}
