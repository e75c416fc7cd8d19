import { clampNumber } from './bookingPeriods';

const MIN_WEEK_WIDTH = 7 * 44;
const SCREEN_MARGIN = 20;
const CARD_BORDER_WIDTH = 1;
const MIN_PADDING = 2;
const MAX_PADDING = 10;

/**
 * Return the horizontal spacing that leaves each day of a calendar in a card 44 points.
 *
 * The padding shrinks first. Then `cardMargin` turns negative and takes from the screen's margin.
 */
export function getCalendarSpacing(windowWidth: number): { cardMargin: number; padding: number } {
  const spareWidth = (windowWidth - MIN_WEEK_WIDTH) / 2 - SCREEN_MARGIN - CARD_BORDER_WIDTH;
  const padding = clampNumber(spareWidth, MIN_PADDING, MAX_PADDING);
  return { cardMargin: Math.min(0, spareWidth - padding), padding };
}
