import { fakeServer } from './fakeServer';

import {
  filterOverlapping,
  getDuration,
  parsePeriod,
  serializePeriod,
} from '@/utils/bookingPeriods';
import { HOUR_MS } from '@/utils/time';

export function stubAvailability(intervals) {
  fakeServer.onGet('/spaces/space-1/availability').reply(({ params }) => {
    const windowIntervals = filterOverlapping(intervals, parsePeriod(params));
    return [
      200,
      {
        intervals: windowIntervals.map((interval) => ({
          ...interval,
          ...serializePeriod(interval),
        })),
      },
    ];
  });
}

export function stubQuote({ pricePerHour = 150_00, ...fields } = {}) {
  fakeServer.onGet('/spaces/space-1/quote').reply(({ params }) => {
    const hourCount = Math.ceil(getDuration(parsePeriod(params)) / HOUR_MS);
    const total = hourCount * pricePerHour;
    const price = { dayCount: 0, pricePerDay: null, hourCount, pricePerHour, total };
    return [
      200,
      {
        total,
        price,
        isAvailable: true,
        freeCancellationDeadline: null,
        fullDayOffer: null,
        ...fields,
      },
    ];
  });
}
