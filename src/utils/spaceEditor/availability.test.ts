import {
  AVAILABILITY_PRESETS,
  copyMondayToWorkdays,
  countWeeklyMinutes,
  DAYTIME,
  findPreset,
} from './availability';

test.each([
  ['always', 168],
  ['weekdays', 55],
  ['nights', 84],
])('the %s preset is open %d hours a week', (name, expectedHours) => {
  expect(countWeeklyMinutes(AVAILABILITY_PRESETS[name])).toBe(expectedHours * 60);
});

test('a Sunday night that overlaps Monday morning counts once', () => {
  const rules = [
    { weekday: 6, from: '22:00', to: '08:00' },
    { weekday: 0, from: '06:00', to: '09:00' },
  ];

  expect(countWeeklyMinutes(rules)).toBe(11 * 60);
});

test('a preset is recognized in any order', () => {
  expect(findPreset([...AVAILABILITY_PRESETS.nights].reverse())).toBe('nights');
});

test('copying Monday leaves the weekend alone', () => {
  const sunday = { weekday: 6, from: '10:00', to: '12:00' };

  const rules = copyMondayToWorkdays([{ weekday: 0, ...DAYTIME }, sunday]);

  expect(rules).toEqual([sunday, ...AVAILABILITY_PRESETS.weekdays]);
});
