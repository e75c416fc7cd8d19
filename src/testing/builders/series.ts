import { buildBooking } from './bookings';

const DATES = ['2027-05-14', '2027-05-17', '2027-05-18'];

function buildDayPeriod(date) {
  return { start: `${date}T07:00:00Z`, end: `${date}T10:00:00Z` };
}

/** The first of three days, Friday, Monday and Tuesday, that cost 450 rubles each. */
export function buildSeriesBooking({ status = 'paid', ...fields } = {}) {
  const seriesDays = DATES.map((date, index) => ({
    id: `booking-${index + 1}`,
    status,
    total: 450_00,
    ...buildDayPeriod(date),
  }));
  const series = {
    dayCount: 3,
    weekdays: [0, 1, 4],
    firstStart: seriesDays[0].start,
    lastStart: seriesDays[2].start,
    total: 1350_00,
  };
  return buildBooking({ status, series, seriesDays, ...fields });
}

/** The quote of the same three days in `states`. */
export function buildSeriesQuote(states) {
  const days = DATES.map((date, index) => ({
    date,
    state: states[index],
    total: 450_00,
    ...buildDayPeriod(date),
  }));
  return { days, total: states.filter((state) => state === 'free').length * 450_00 };
}

/** An hour that follows the period of `buildBooking()`. */
export function buildExtension(fields = {}) {
  const period = { start: '2027-05-14T10:00:00Z', end: '2027-05-14T11:00:00Z' };
  return { id: 'extension-1', status: 'paid', total: 150_00, ...period, ...fields };
}
