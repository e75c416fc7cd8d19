import AsyncStorage from '@react-native-async-storage/async-storage';

import { getNow, synchronizeClock } from './clock';

import { useClockStore } from '@/stores/clockStore';

const THREE_HOURS_AHEAD = 'Wed, 12 May 2027 09:00:00 GMT';

afterEach(() => useClockStore.setState({ serverOffsetMs: 0 }));

test.each([undefined, 'not a date', 'Wed, 12 May 2027 06:00:09 GMT'])(
  'keeps the time of the phone for the header %s',
  (dateHeader) => {
    synchronizeClock(dateHeader);

    expect(getNow()).toBe(Date.now());
  }
);

test('returns to the time of a phone whose clock was corrected', () => {
  synchronizeClock(THREE_HOURS_AHEAD);
  jest.setSystemTime(new Date(THREE_HOURS_AHEAD));

  synchronizeClock(THREE_HOURS_AHEAD);

  expect(getNow()).toBe(Date.now());
});

test('restores the offset at the next launch', async () => {
  synchronizeClock(THREE_HOURS_AHEAD);
  const storedClock = await AsyncStorage.getItem('dvorik.clock');
  useClockStore.setState({ serverOffsetMs: 0 });
  await AsyncStorage.setItem('dvorik.clock', storedClock);

  await useClockStore.persist.rehydrate();

  expect(getNow()).toBe(Date.parse(THREE_HOURS_AHEAD));
});
