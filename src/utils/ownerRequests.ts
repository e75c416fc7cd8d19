import { formatDuration, HOUR_MS } from './time';

/** `5 h` or `42 min`. Hours are rounded down, so the owner never has less time than shown. */
export function formatTimeToAnswer(deadline: string, now: number): string {
  const remainingMs = Date.parse(deadline) - now;
  return formatDuration(
    remainingMs < HOUR_MS ? remainingMs : remainingMs - (remainingMs % HOUR_MS)
  );
}
