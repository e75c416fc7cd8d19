import { listReminders } from './reminders';

import { buildExtendedPasses, buildPass } from '@/testing/builders/passes';
import { buildTime } from '@/testing/builders/schedule';

const NOW = buildTime(9);

function listTimes(passes) {
  return listReminders(passes, NOW).map(({ time }) => time);
}

test('reminds 30 minutes before the start and 15 before the end', () => {
  expect(listTimes([buildPass(10, 13)])).toEqual([buildTime(9.5), buildTime(12.75)]);
});

test('skips a reminder whose time has passed', () => {
  expect(listTimes([buildPass(9.25, 13)])).toEqual([buildTime(12.75)]);
});

test('reminds only of the combined end of an extended booking', () => {
  expect(listTimes(buildExtendedPasses(8, 11, 14))).toEqual([buildTime(13.75)]);
});

test('keeps the earliest 64 reminders', () => {
  const passes = Array.from({ length: 50 }, (_, day) =>
    buildPass(day * 24 + 10, day * 24 + 13, { id: `booking-${day}` })
  );

  expect(listTimes(passes).slice(63)).toEqual([buildTime(31 * 24 + 12.75)]);
});

test('links to the pass and omits the access instruction', () => {
  expect(listReminders([buildPass(8, 13)], NOW)).toEqual([
    {
      time: buildTime(12.75),
      title: 'Your parking ends at 13:00',
      body: 'Chaplygina St, 15. Time to head back to your car.',
      link: 'dvorik://bookings/booking-1',
    },
  ]);
});
