import { getMonthWindow, groupBookingsByDate } from './calendarDates';

function listBookedDates(start, end, timeZone = 'Europe/Moscow') {
  return Object.keys(groupBookingsByDate([{ start, end, space: { timeZone } }]));
}

test('a booking over several days appears on each of them', () => {
  const dates = listBookedDates('2027-05-31T20:00+03:00', '2027-06-02T08:00+03:00');

  expect(dates).toEqual(['2027-05-31', '2027-06-01', '2027-06-02']);
});

test('a booking that ends at midnight does not appear on the next day', () => {
  const dates = listBookedDates('2027-05-14T20:00+03:00', '2027-05-15T00:00+03:00');

  expect(dates).toEqual(['2027-05-14']);
});

test('the date of a booking is the one at its space', () => {
  const dates = listBookedDates('2027-05-14T20:00Z', '2027-05-14T22:00Z', 'Asia/Vladivostok');

  expect(dates).toEqual(['2027-05-15']);
});

test('the window of a month has a margin of one day for other time zones', () => {
  expect(getMonthWindow('2027-02')).toEqual({
    start: '2027-01-31T00:00:00.000Z',
    end: '2027-03-02T00:00:00.000Z',
  });
});
