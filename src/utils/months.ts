// A month is a `YYYY-MM` string, so months compare in calendar order.
import { getZonedTime, type Instant } from './time';

const MONTH_FORMAT = 'YYYY-MM';

export function getMonth(instant: Instant): string {
  return getZonedTime(instant).format(MONTH_FORMAT);
}

/** Return an instant that is on `day` of `month` in UTC. */
export function getDayOfMonth(month: string, day = 1): string {
  return `${month}-${String(day).padStart(2, '0')}T00:00:00Z`;
}

export function addMonths(month: string, monthCount: number): string {
  return getZonedTime(getDayOfMonth(month), 'UTC').add(monthCount, 'months').format(MONTH_FORMAT);
}
