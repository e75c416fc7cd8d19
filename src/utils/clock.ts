// The Date header has a resolution of one second and arrives after some latency.
const TOLERATED_OFFSET_MS = 10_000;

let serverOffsetMs = 0;

/** Follow the server's clock when the phone's differs from the `Date` response header. */
export function synchronizeClock(dateHeader: string | undefined): void {
  if (dateHeader) {
    const offsetMs = Date.parse(dateHeader) - Date.now();
    serverOffsetMs = Math.abs(offsetMs) > TOLERATED_OFFSET_MS ? offsetMs : 0;
  }
}

/** The server's current time in epoch milliseconds. Use it instead of `Date.now()`. */
export function getNow(): number {
  return Date.now() + serverOffsetMs;
}
