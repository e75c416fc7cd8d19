import { screen } from '@testing-library/react-native';

import { buildOwnerBooking } from '@/testing/builders/owner';
import { buildPage, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { renderRoute, setOnline } from '@/testing/render';

function buildSpaces(yardDates = [], garageDates = []) {
  return [
    { id: 'space-1', title: 'Yard', closedDates: yardDates },
    { id: 'space-2', title: 'Garage', closedDates: garageDates },
  ];
}

function serveClosedDates(spaces, spacesAfterChange = spaces) {
  fakeServer.onGet('/owner/bookings').reply(200, buildPage([]));
  fakeServer.onGet('/owner/closed-dates').reply(200, { spaces });
  fakeServer.onPost('/owner/closed-dates').reply(200, { spaces: spacesAfterChange });
}

async function press(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

function getChanges() {
  return getRequestBodies('post', '/owner/closed-dates');
}

test.each([
  ['Thu 20 May', 'Sat 22 May'],
  ['Sat 22 May', 'Thu 20 May'],
])('pressing %s and %s closes that range for all spaces', async (firstDay, secondDay) => {
  serveClosedDates(buildSpaces());
  const user = await renderRoute('ClosedDates', {});

  await press(user, firstDay);
  await press(user, secondDay);
  await press(user, 'Close 3 days');

  expect(getChanges()).toEqual([
    { firstDate: '2027-05-20', lastDate: '2027-05-22', isClosed: true },
  ]);
});

test('a closed date of one space is reopened', async () => {
  serveClosedDates(buildSpaces(['2027-05-20']));
  const user = await renderRoute('ClosedDates', { spaceId: 'space-1', date: '2027-05-20' });

  await press(user, 'Reopen');

  expect(getChanges()).toEqual([
    { spaceId: 'space-1', firstDate: '2027-05-20', lastDate: '2027-05-20', isClosed: false },
  ]);
});

test('the bookings within the range are listed before closing', async () => {
  serveClosedDates(buildSpaces());
  const conflicts = { bookings: [buildOwnerBooking()], bookingCount: 1 };
  fakeServer.onGet('/owner/closed-dates/conflicts').reply(200, conflicts);

  await renderRoute('ClosedDates', { date: '2027-05-14' });

  expect(await screen.findByText('Fri 14 May, 10:00–13:00')).toBeOnTheScreen();
});

test('a past date cannot be selected', async () => {
  serveClosedDates(buildSpaces());

  await renderRoute('ClosedDates', {});

  expect(await screen.findByRole('button', { name: 'Tue 11 May' })).toBeDisabled();
});

test('dates cannot be changed offline', async () => {
  serveClosedDates(buildSpaces());
  await renderRoute('ClosedDates', {});
  await screen.findByRole('button', { name: 'Close 1 day' });

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Close 1 day' })).toBeDisabled();
});

test('the calendar shows a date right after it is closed', async () => {
  serveClosedDates(buildSpaces(), buildSpaces(['2027-05-20'], ['2027-05-20']));
  const user = await renderRoute('OwnerRequests', {});
  await press(user, 'Thu 20 May');

  await press(user, 'Closed dates');
  await press(user, 'Close 1 day');

  expect(await screen.findByText('Closed for new bookings')).toBeOnTheScreen();
});

test('the calendar names the closed spaces when others are open', async () => {
  serveClosedDates(buildSpaces([], ['2027-05-20']));
  const user = await renderRoute('OwnerRequests', {});

  await press(user, 'Thu 20 May, some spaces closed');

  expect(screen.getByText('Closed: Garage')).toBeOnTheScreen();
});
