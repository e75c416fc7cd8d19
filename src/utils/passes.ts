import i18next from 'i18next';

import { formatPeriod } from './time';

import type { BookingSummary } from '@/services/bookingService';
import type { Pass } from '@/services/passService';

/** A booking and its extensions share this ID, and one pass. */
export function getChainId(booking: BookingSummary): string {
  return booking.originalBookingId ?? booking.id;
}

/** Return the pass that covers `bookingId`, which can be any booking of its chain. */
export function findPass(passes: Pass[], bookingId: string): Pass | undefined {
  return passes.find((pass) => pass.id === bookingId || getChainId(pass) === bookingId);
}

/** Return one pass for each chain that has not ended at `now`. `passes` are earliest first. */
export function listUnfinishedPasses(passes: Pass[], now: number): Pass[] {
  const unfinishedPasses = passes.filter(({ end }) => Date.parse(end) > now);
  return unfinishedPasses.filter((pass) => pass === findPass(unfinishedPasses, getChainId(pass)));
}

export function hasAccessEnded({ accessDeadline }: Pick<Pass, 'accessDeadline'>, now: number) {
  return now >= Date.parse(accessDeadline);
}

/** The status of the combined period, which can differ from that of one paid booking in it. */
export function getPassStatus({ combinedStart, combinedEnd }: BookingSummary, now: number) {
  if (now >= Date.parse(combinedEnd)) {
    return 'completed';
  }
  return now >= Date.parse(combinedStart) ? 'active' : 'paid';
}

/** Return the passes that a suspension leaves: it cancels each booking that has not started. */
export function listStartedPasses(passes: Pass[], now: number): Pass[] {
  const startedPasses = passes.filter(({ start }) => Date.parse(start) <= now);
  const latestByChainId = new Map(startedPasses.map((pass) => [getChainId(pass), pass]));
  return [...latestByChainId.values()].map((pass) => {
    const cancelledMs = Date.parse(pass.combinedEnd) - Date.parse(pass.end);
    const accessDeadline = new Date(Date.parse(pass.accessDeadline) - cancelledMs).toISOString();
    return { ...pass, combinedEnd: pass.end, accessDeadline };
  });
}

function formatCombinedPeriod(booking: BookingSummary): string {
  const period = { start: booking.combinedStart, end: booking.combinedEnd };
  return formatPeriod(period, booking.space.timeZone);
}

export function formatGuardMessage(booking: BookingSummary): string {
  return i18next.t('parking.guardMessage', {
    plate: booking.plate,
    address: booking.space.address,
    period: formatCombinedPeriod(booking),
  });
}
