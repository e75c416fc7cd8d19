import { useClockStore } from '@/stores/clockStore';

// The Date header has a resolution of one second and arrives after some latency.
const TOLERATED_OFFSET_MS = 10_000;

/** Follow the server's clock when `getNow()` differs from the `Date` response header. */
export function synchronizeClock(dateHeader: string | undefined): void {
  const serverTime = Date.parse(dateHeader ?? '');
  if (Math.abs(serverTime - getNow()) > TOLERATED_OFFSET_MS) {
    useClockStore.setState({ serverOffsetMs: serverTime - Date.now() });
  }
}

/** The server's current time in epoch milliseconds. Use it instead of `Date.now()`. */
export function getNow(): number {
  return Date.now() + useClockStore.getState().serverOffsetMs;
}
