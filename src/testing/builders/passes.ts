import { buildBooking } from './bookings';
import { buildTime } from './schedule';

export function buildTimestamp(hour) {
  return new Date(buildTime(hour)).toISOString();
}

/** A pass from `startHour` to `endHour` of the tests' day, on which it is 09:00. */
export function buildPass(startHour, endHour, fields = {}) {
  const [start, end] = [buildTimestamp(startHour), buildTimestamp(endHour)];
  return buildBooking({
    start,
    end,
    combinedStart: start,
    combinedEnd: end,
    accessDeadline: buildTimestamp(endHour + 1),
    originalBookingId: null,
    photos: [
      { id: 'photo-1', url: 'https://api.test/1', thumbnailUrl: 'https://api.test/1-small' },
    ],
    ...fields,
  });
}

/** The passes of a booking and of its extension from `extensionHour`. */
export function buildExtendedPasses(startHour, extensionHour, endHour) {
  const chain = buildPass(startHour, endHour);
  const boundary = buildTimestamp(extensionHour);
  return [
    { ...chain, end: boundary },
    { ...chain, id: 'extension-1', originalBookingId: chain.id, start: boundary },
  ];
}
