import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { invalidateBooking } from '@/hooks/bookings/bookingQueries';
import { savePasses } from '@/stores/passStore';
import { setLanguage } from '@/stores/preferencesStore';
import { endSession, startSession } from '@/stores/sessionStore';
import { fakeExternalAppsAdapter as externalApps } from '@/testing/adapters/fakeExternalAppsAdapter';
import { fakeNotificationsAdapter as notifications } from '@/testing/adapters/fakeNotificationsAdapter';
import { fakeOfflinePhotosAdapter as offlinePhotos } from '@/testing/adapters/fakeOfflinePhotosAdapter';
import { buildExtendedPasses, buildPass } from '@/testing/builders/passes';
import { buildTime } from '@/testing/builders/schedule';
import { fakeServer } from '@/testing/fakeServer';
import { renderMap } from '@/testing/mapScreen';
import { advanceTime, renderRoute, setOnline } from '@/testing/render';

const ACCESS_INFO = 'Enter 4816 at the gate.';
const SHORTCUT = { name: /Your pass/ };
const SUSPENSION = { code: 'account_suspended', details: { contact: 'help@dvorik.test' } };

function servePasses(passes) {
  fakeServer.onGet('/passes').reply(200, { results: passes });
}

function renderMapWithPasses(passes) {
  servePasses(passes);
  return renderMap();
}

async function changePasses(passes) {
  servePasses(passes);
  act(() => invalidateBooking('booking-1'));
  await advanceTime(100);
}

async function openPassOffline(passes = [buildPass(8, 13)]) {
  const user = await renderMapWithPasses(passes);
  setOnline(false);
  await user.press(screen.getByRole('button', SHORTCUT));
  return user;
}

async function signOut(reason) {
  act(() => endSession(reason));
  await advanceTime(100);
}

function skipToHour(hour) {
  jest.setSystemTime(buildTime(hour));
  return advanceTime(10_000);
}

function readStoredPasses() {
  return AsyncStorage.getItem('dvorik.passes');
}

function getReminderTitles() {
  return notifications.replaceReminders.mock.lastCall[0].map(({ title }) => title);
}

// A suspension leaves its pass after the test's sign-out.
beforeEach(() => savePasses([]));

describe('stored pass', () => {
  test.each([ACCESS_INFO, 'Chaplygina St, 15', '4 h'])('shows "%s" offline', async (text) => {
    await openPassOffline();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('stands in for a booking that fails to load', async () => {
    servePasses([buildPass(8, 13)]);
    fakeServer.onGet('/bookings/booking-1').networkError();

    await renderRoute('BookingDetail', { bookingId: 'booking-1' });

    expect(await screen.findByText(/pass saved on your phone/)).toBeOnTheScreen();
  });

  test.each([
    ['Active', 10],
    ['Completed', 13],
  ])('becomes "%s" offline at %i:00', async (expectedStatus, hour) => {
    await openPassOffline([buildPass(10, 13)]);

    await skipToHour(hour);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  test('is listed on the Bookings tab offline', async () => {
    const user = await renderMapWithPasses([buildPass(34, 37)]);
    setOnline(false);

    await user.press(screen.getByRole('tab', { name: 'Bookings' }));

    expect(await screen.findByText('Thu 13 May, 10:00–13:00')).toBeOnTheScreen();
  });

  test('follows an edit of the instruction', async () => {
    await renderMapWithPasses([buildPass(8, 13)]);

    await changePasses([buildPass(8, 13, { accessInfo: 'Enter 9001.' })]);

    expect(await readStoredPasses()).toContain('Enter 9001.');
  });

  test('is erased offline when the access window ends', async () => {
    await openPassOffline([buildPass(8, 13)]);

    await skipToHour(14);

    expect(await readStoredPasses()).not.toContain(ACCESS_INFO);
  });

  test('is erased as soon as its booking is seen to be cancelled', async () => {
    const user = await renderMapWithPasses([buildPass(10, 13)]);
    fakeServer.onGet('/bookings/booking-1').reply(200, buildPass(10, 13, { status: 'cancelled' }));

    await user.press(screen.getByRole('button', SHORTCUT));
    await advanceTime(100);

    expect(await readStoredPasses()).not.toContain(ACCESS_INFO);
  });

  test('is erased on sign-out', async () => {
    await renderMapWithPasses([buildPass(8, 13)]);

    await signOut();

    expect(await readStoredPasses()).not.toContain(ACCESS_INFO);
  });
});

describe('photos', () => {
  test('are downloaded once for all the days at one space', async () => {
    await renderMapWithPasses([buildPass(10, 13), buildPass(34, 37, { id: 'booking-2' })]);

    expect(offlinePhotos.downloadPhoto).toHaveBeenCalledTimes(1);
  });

  test('are downloaded again after a failure', async () => {
    offlinePhotos.downloadPhoto.mockRejectedValueOnce(new Error('The connection was lost.'));
    await renderMapWithPasses([buildPass(10, 13)]);

    await changePasses([buildPass(10, 13)]);

    expect(await offlinePhotos.listUris()).toHaveProperty('photo-1');
  });

  test('are erased with the pass', async () => {
    await renderMapWithPasses([buildPass(10, 13)]);

    await changePasses([]);

    expect(await offlinePhotos.listUris()).toEqual({});
  });
});

describe('suspension', () => {
  test('leaves a parked driver their pass', async () => {
    const user = await renderMapWithPasses([buildPass(8, 13)]);
    await signOut(SUSPENSION);

    await user.press(screen.getByRole('button', { name: 'Parking pass for Chaplygina St, 15' }));

    expect(screen.getByText(ACCESS_INFO)).toBeOnTheScreen();
  });

  test('drops an extension that has not started from the pass', async () => {
    const user = await renderMapWithPasses(buildExtendedPasses(8, 11, 14));
    await signOut(SUSPENSION);

    await user.press(screen.getByRole('button', { name: /^Parking pass for/ }));

    expect(screen.getByText('Until 11:00')).toBeOnTheScreen();
  });

  test('erases a pass that has not started', async () => {
    await renderMapWithPasses([buildPass(10, 13)]);

    await signOut(SUSPENSION);

    expect(await readStoredPasses()).not.toContain(ACCESS_INFO);
  });

  test('leaves no pass to the next account', async () => {
    await renderMapWithPasses([buildPass(8, 13)]);
    await signOut(SUSPENSION);
    setOnline(false);

    await act(async () => startSession({ token: 'other-token', userId: 'other-user' }));

    expect(await readStoredPasses()).not.toContain(ACCESS_INFO);
  });
});

describe('Map', () => {
  test.each([
    ['Your pass · 4 h left', 8, 13],
    ['Your pass · starts in 3 h', 12, 13],
    ['Your pass · time is up', 7, 8.5],
  ])('offers "%s"', async (text, startHour, endHour) => {
    await renderMapWithPasses([buildPass(startHour, endHour)]);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('offers no pass that starts in over three hours', async () => {
    await renderMapWithPasses([buildPass(12.5, 14)]);

    expect(screen.queryByRole('button', SHORTCUT)).not.toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('Directions passes the position to the maps app', async () => {
    const user = await openPassOffline();

    await user.press(screen.getByRole('button', { name: 'Directions' }));

    expect(externalApps.openDirections).toHaveBeenCalledWith({ lat: 55.76, lon: 37.64 });
  });

  test('Directions says when the phone has no maps app', async () => {
    externalApps.openDirections.mockRejectedValueOnce(new Error('No activity handles the URL.'));
    const user = await openPassOffline();

    await user.press(screen.getByRole('button', { name: 'Directions' }));

    expect(await screen.findByText(/no maps app/)).toBeOnTheScreen();
  });

  test('the guard gets only the plate, the address and the combined period', async () => {
    const user = await openPassOffline(buildExtendedPasses(8, 11, 14));

    await user.press(screen.getByRole('button', { name: /Send to the guard/ }));

    expect(externalApps.shareText).toHaveBeenCalledWith(
      'Please let this car in.\nPlate: А482КМ797\nAddress: Chaplygina St, 15\nTime: Wed 12 May, 08:00–14:00'
    );
  });
});

describe('reminders', () => {
  test('follow an extension', async () => {
    await renderMapWithPasses([buildPass(8, 11)]);

    await changePasses(buildExtendedPasses(8, 11, 14));

    expect(getReminderTitles()).toEqual(['Your parking ends at 14:00']);
  });

  test('follow the language', async () => {
    await renderMapWithPasses([buildPass(8, 13)]);

    act(() => setLanguage('ru'));
    await advanceTime(100);

    expect(getReminderTitles()).toEqual(['Парковка закончится в 13:00']);
  });

  test.each([null, SUSPENSION])('are removed on sign-out with the reason %j', async (reason) => {
    await renderMapWithPasses([buildPass(8, 13)]);

    await signOut(reason);

    expect(getReminderTitles()).toEqual([]);
  });
});
