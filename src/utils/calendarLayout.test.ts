import { getCalendarSpacing } from './calendarLayout';

// Two screen margins and two card borders.
const FRAME_WIDTH = 42;

test.each([320, 360, 375, 390])('a day is 44 points or wider in a window of %d', (windowWidth) => {
  const { cardMargin, padding } = getCalendarSpacing(windowWidth);

  const dayWidth = (windowWidth - FRAME_WIDTH - 2 * (cardMargin + padding)) / 7;

  expect(dayWidth).toBeGreaterThanOrEqual(44);
});

test('the card keeps the screen margin in a window of 360', () => {
  expect(getCalendarSpacing(360).cardMargin).toBe(0);
});
