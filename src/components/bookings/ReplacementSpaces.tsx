import { NearbyFreeSpaces } from '@/components/search/NearbyFreeSpaces';
import { useNow } from '@/hooks/common/useNow';
import type { Booking } from '@/services/bookingService';
import { parsePeriod, serializePeriod } from '@/utils/bookingPeriods';
import { getReplacementPeriod } from '@/utils/disputes';
import { MINUTE_MS } from '@/utils/time';

/** The nearby spaces that are free for what remains of the period of `booking`. */
export function ReplacementSpaces({ booking }: { booking: Booking }) {
  const { space, combinedStart: start, combinedEnd: end } = booking;
  const period = getReplacementPeriod(parsePeriod({ start, end }), useNow(MINUTE_MS));

  return (
    <NearbyFreeSpaces
      center={space}
      period={serializePeriod(period)}
      timeZone={space.timeZone}
      excludedSpaceId={space.id}
    />
  );
}
