import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import { screen } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import { persistOptions } from '@/services/queryPersistence';
import { buildSeriesBooking } from '@/testing/builders/series';
import { renderRoute, setOnline } from '@/testing/render';

/** Save one response in the format of release 0.1.0, and restore it as a launch does. */
async function restoreSavedQuery(queryKey, data) {
  const timestamp = Date.now();
  const state = { data, dataUpdatedAt: timestamp, status: 'success', fetchStatus: 'idle' };
  const queries = [{ queryKey, queryHash: JSON.stringify(queryKey), state }];
  const savedClient = { buster: '1', timestamp, clientState: { mutations: [], queries } };
  await AsyncStorage.setItem('dvorik.queries', JSON.stringify(savedClient));
  await persistQueryClientRestore({ queryClient, ...persistOptions });
}

test('opens a series offline that release 0.1.0 saved without seriesCancellation', async () => {
  const booking = buildSeriesBooking({ seriesCancellation: undefined });
  await restoreSavedQuery(['bookings', 'detail', booking.id], booking);
  setOnline(false);

  await renderRoute('BookingDetail', { bookingId: booking.id });

  expect(await screen.findByRole('heading', { name: 'Repeat booking' })).toBeOnTheScreen();
});
