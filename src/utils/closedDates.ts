import type { SpaceClosedDates } from '@/services/closedDateService';

export function filterClosedSpaces(spaces: SpaceClosedDates[], date: string): SpaceClosedDates[] {
  return spaces.filter(({ closedDates }) => closedDates.includes(date));
}

/** Return whether all, some or none of `spaces` are closed on `date`. */
export function getClosure(spaces: SpaceClosedDates[], date: string): 'all' | 'some' | null {
  const closedCount = filterClosedSpaces(spaces, date).length;
  if (closedCount === 0) {
    return null;
  }
  return closedCount === spaces.length ? 'all' : 'some';
}
