import { act, screen } from '@testing-library/react-native';

import { queryClient } from '@/services/queryClient';
import { getSubmitButton, renderForm, TAKEN_AFTERNOON } from '@/testing/bookingFormScreen';
import { buildSeriesBooking, buildSeriesQuote } from '@/testing/builders/series';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { advanceTime } from '@/testing/render';

const SERIES_QUOTE_PATH = '/spaces/space-1/series-quote';

async function enableRepeat(states, options = {}) {
  fakeServer.onGet(SERIES_QUOTE_PATH).reply(200, buildSeriesQuote(states));
  const user = await renderForm(options);
  await user.press(screen.getByRole('switch', { name: 'Repeat' }));
  await screen.findByText(/^Free: /);
  return user;
}

test('shows a taken day as skipped', async () => {
  await enableRepeat(['free', 'taken', 'free']);

  expect(screen.getByLabelText('Mon 17 May, Taken, skipped')).toBeOnTheScreen();
  expect(screen.getByText('Total for 2 days')).toBeOnTheScreen();
});

test('books only the free days', async () => {
  fakeServer.onPost('/bookings').reply(201, buildSeriesBooking({ status: 'requested' }));
  const user = await enableRepeat(['free', 'closed', 'free']);

  await user.press(getSubmitButton());

  expect(getRequestBodies('post', '/bookings')).toMatchObject([
    { repeatDates: ['2027-05-14', '2027-05-18'], expectedTotal: 900_00 },
  ]);
});

test('quotes four weeks of the chosen weekdays', async () => {
  const user = await enableRepeat(['free', 'free', 'free']);

  await user.press(screen.getByRole('button', { name: 'Tue' }));

  const request = fakeServer.history.get.findLast(({ url }) => url === SERIES_QUOTE_PATH);
  expect(request.params).toMatchObject({ weekdays: [0, 2, 3, 4], lastDate: '2027-06-08' });
});

test('a taken first day does not prevent the series', async () => {
  await enableRepeat(['taken', 'free', 'free'], {
    intervals: TAKEN_AFTERNOON,
    quote: { isAvailable: false },
  });

  expect(getSubmitButton()).toBeEnabled();
});

test('needs two free days', async () => {
  await enableRepeat(['free', 'taken', 'taken']);

  expect(screen.getByText(/needs at least 2 free days/)).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});

test('a tapped day is neither booked nor charged', async () => {
  const user = await enableRepeat(['free', 'free', 'free']);
  await user.press(screen.getByRole('button', { name: 'Mon 17 May, Free' }));

  await user.press(getSubmitButton());

  expect(getRequestBodies('post', '/bookings')).toMatchObject([
    { repeatDates: ['2027-05-14', '2027-05-18'], expectedTotal: 900_00 },
  ]);
});

test('a second tap restores the day', async () => {
  const user = await enableRepeat(['free', 'free', 'free']);
  await user.press(screen.getByRole('button', { name: 'Mon 17 May, Free' }));

  await user.press(screen.getByRole('button', { name: 'Mon 17 May, Left out' }));

  expect(screen.getByText('Total for 3 days')).toBeOnTheScreen();
});

test('names a day that was taken while the form was open', async () => {
  const refusal = buildErrorBody('time_unavailable', { start: '2027-05-17T07:00:00+00:00' });
  fakeServer.onPost('/bookings').reply(409, refusal);
  const user = await enableRepeat(['free', 'free', 'free']);
  fakeServer.onGet(SERIES_QUOTE_PATH).reply(200, buildSeriesQuote(['free', 'taken', 'free']));

  await user.press(getSubmitButton());

  expect(await screen.findByText(/^Mon 17 May is no longer free/)).toBeOnTheScreen();
});

test('after a lost response and a reconnection, the same days are sent again', async () => {
  fakeServer.onPost('/bookings').networkError();
  const user = await enableRepeat(['free', 'free', 'free']);
  await user.press(getSubmitButton());
  await screen.findByText('The server isn’t answering.');
  fakeServer.onGet(SERIES_QUOTE_PATH).reply(200, buildSeriesQuote(['taken', 'taken', 'taken']));
  await act(() => queryClient.invalidateQueries());
  await advanceTime(0);

  await user.press(getSubmitButton());

  const [firstBody, secondBody] = getRequestBodies('post', '/bookings');
  expect(secondBody).toEqual(firstBody);
});
