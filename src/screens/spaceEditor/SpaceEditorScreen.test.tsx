import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';

import { queryClient } from '@/services/queryClient';
import { endSession, startSession } from '@/stores/sessionStore';
import { saveSpaceDraft, useSpaceDraftStore } from '@/stores/spaceDraftStore';
import { buildPickedFile, fakeFilesAdapter } from '@/testing/adapters/fakeFilesAdapter';
import { panMap } from '@/testing/adapters/fakeMapAdapter';
import { buildOwnedSpace } from '@/testing/builders/ownedSpaces';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { advanceTime, CURRENT_USER_ID, renderRoute, setOnline } from '@/testing/render';
import { buildFormValues } from '@/utils/spaceEditor/formValues';

const PLACE = { label: 'Тверская улица, 7', lat: 55.758, lon: 37.612, kind: 'address' };
const PENDING_SPACE = buildOwnedSpace({ status: 'pending' });

function buildPhoto(key, uploadId = key) {
  return { key, name: `${key}.jpg`, mime: 'image/jpeg', uploadId };
}

function saveDraft(step, values) {
  const completeValues = buildFormValues(buildOwnedSpace());
  saveSpaceDraft({ idempotencyKey: 'draft-key', step, values: { ...completeValues, ...values } });
}

function openDraft(step, values = {}) {
  saveDraft(step, values);
  return renderRoute('SpaceEditor', {});
}

async function openSpace(overrides = {}) {
  fakeServer.onGet('/me/spaces/space-1').reply(200, buildOwnedSpace(overrides));
  const user = await renderRoute('SpaceEditor', { spaceId: 'space-1' });
  await screen.findByText('Where is it?');
  return user;
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

function selectStep(user, name) {
  return user.press(screen.getByRole('tab', { name }));
}

function getDraftValues() {
  return useSpaceDraftStore.getState().draft.values;
}

/** Delay the response to `POST /media` until the returned function is called. */
function holdUploadResponse() {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  fakeServer.onPost('/media').reply(() => response);
  return () => {
    resolveResponse([201, { id: 'upload-1' }]);
    return advanceTime(0);
  };
}

beforeEach(() => {
  const defaultCity = { name: 'Moscow', lat: 55.75, lon: 37.6 };
  fakeServer.onGet('/config').reply(200, { defaultCity });
  fakeServer.onGet('/places').reply(200, { results: [PLACE] });
  fakeServer.onGet('/places/nearest').reply(200, { place: PLACE });
});

describe('address', () => {
  test('a suggestion sets the address and the pin', async () => {
    const user = await renderRoute('SpaceEditor', {});

    await user.paste(screen.getByPlaceholderText('Street and building'), 'тверская 7');
    await pressButton(user, PLACE.label);

    expect(getDraftValues()).toMatchObject({
      address: PLACE.label,
      position: { lat: PLACE.lat, lon: PLACE.lon },
    });
  });

  test('moving the pin fills in the nearest address', async () => {
    await renderRoute('SpaceEditor', {});
    await screen.findByTestId('map');

    panMap({ lat: 55.7581, lon: 37.6121 });

    expect(await screen.findByDisplayValue(PLACE.label)).toBeOnTheScreen();
  });

  test('moving the pin keeps an address that the owner worded', async () => {
    await openDraft('address', { address: 'Yard behind the bakery' });

    panMap({ lat: 55.7581, lon: 37.6121 });

    await screen.findByRole('button', { name: `Use ${PLACE.label}` });
    expect(screen.getByDisplayValue('Yard behind the bakery')).toBeOnTheScreen();
  });

  test('erasing the only input leaves no draft', async () => {
    const user = await openDraft('address', { position: null });

    await user.clear(screen.getByDisplayValue(PLACE.label));

    expect(useSpaceDraftStore.getState().draft).toBeNull();
  });

  test('an address without a pin is not enough', async () => {
    const user = await openDraft('address', { position: null });

    await pressButton(user, 'Next: details');

    expect(await screen.findByText(/move the map to set the pin/)).toBeOnTheScreen();
  });
});

describe('availability', () => {
  test('an end before the start is marked as overnight', async () => {
    const availability = [{ weekday: 0, from: '08:00', to: '19:00' }];
    const user = await openDraft('availability', { availability });

    await pressButton(user, 'Mon, until, 19:00');
    fireEvent.changeText(screen.getByLabelText('Date and time picker'), '2000-01-01T02:00:00Z');

    expect(await screen.findByText('ends the next day')).toBeOnTheScreen();
  });

  test('a day takes a second interval', async () => {
    const availability = [{ weekday: 0, from: '08:00', to: '12:00' }];
    const user = await openDraft('availability', { availability });

    await pressButton(user, 'Mon: hours');
    await pressButton(user, 'Add more hours');

    expect(getDraftValues().availability).toEqual([
      ...availability,
      { weekday: 0, from: '13:00', to: '15:00' },
    ]);
  });
});

describe('photos', () => {
  test('a failed upload is retried', async () => {
    fakeServer.onPost('/media').networkErrorOnce();
    fakeServer.onPost('/media').reply(201, { id: 'upload-1' });
    const user = await openDraft('photos', { photos: [] });

    await pressButton(user, 'From gallery');
    await pressButton(user, 'Retry IMG_2041.jpg');

    expect(await screen.findByText('Cover')).toBeOnTheScreen();
  });

  test('a refused file shows the cause', async () => {
    fakeServer.onPost('/media').reply(400, buildErrorBody('file_damaged'));
    const user = await openDraft('photos');

    await pressButton(user, 'From gallery');

    expect(await screen.findByText('The file is damaged or incomplete.')).toBeOnTheScreen();
  });

  test('a photo picked offline uploads when the connection returns', async () => {
    fakeServer.onPost('/media').reply(201, { id: 'upload-1' });
    const user = await openDraft('photos', { photos: [] });
    setOnline(false);
    await pressButton(user, 'From gallery');
    await screen.findByText('Will upload when you’re online');

    setOnline(true);

    expect(await screen.findByText('Cover')).toBeOnTheScreen();
  });

  test('a denied camera leads to the settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    fakeFilesAdapter.requestCameraPermission.mockResolvedValueOnce(false);
    const user = await openDraft('photos');

    await pressButton(user, 'Take a photo');
    await pressButton(user, 'Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('a finishing upload leaves the Android back button to the open sheet', async () => {
    const photos = [buildPhoto('a'), buildPhoto('b'), buildPhoto('c', null)];
    const finishUpload = holdUploadResponse();
    const user = await openDraft('photos', { photos });
    await pressButton(user, 'Photo 2');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');

    await finishUpload();

    expect(addListener).not.toHaveBeenCalled();
  });

  test('another photo becomes the cover', async () => {
    const user = await openDraft('photos', { photos: ['a', 'b', 'c'].map((id) => buildPhoto(id)) });

    await pressButton(user, 'Photo 3');
    await pressButton(user, 'Make it the cover');

    expect(getDraftValues().photos.map(({ key }) => key)).toEqual(['c', 'a', 'b']);
  });
});

describe('documents', () => {
  test('an oversize file is refused by name', async () => {
    fakeFilesAdapter.pickFiles.mockResolvedValueOnce([buildPickedFile('scan.pdf')]);
    fakeFilesAdapter.getSize.mockResolvedValueOnce(15 * 1024 * 1024 + 1);
    const user = await openDraft('documents');

    await pressButton(user, 'Choose a file');

    expect(await screen.findByText('scan.pdf is larger than 15 MB.')).toBeOnTheScreen();
  });

  test('files past the limit are counted and left out', async () => {
    const pickedFiles = ['1', '2', '3', '4', '5'].map((name) => buildPickedFile(`${name}.pdf`));
    fakeFilesAdapter.pickFiles.mockResolvedValueOnce(pickedFiles);
    fakeServer.onPost('/media').reply(201, { id: 'upload-1' });
    const user = await openDraft('documents');

    await pressButton(user, 'Choose a file');
    await advanceTime(0);

    expect(screen.getByText('1 file was over the limit and wasn’t added.')).toBeOnTheScreen();
    expect(getDraftValues().documents).toHaveLength(5);
  });
});

describe('submission', () => {
  test('typed prices and dimensions are sent as integers', async () => {
    fakeServer.onPost('/me/spaces').reply(201, PENDING_SPACE);
    const values = { pricePerHour: '19,99', pricePerDay: '1 200', maxHeight: '2,1' };
    const user = await openDraft('review', values);

    await pressButton(user, 'Submit for review');

    await screen.findByText('Sent for review');
    expect(getRequestBodies('post', '/me/spaces')).toMatchObject([
      { pricePerHour: 1999, pricePerDay: 120_000, maxHeightCm: 210, lengthCm: null },
    ]);
  });

  test('a submitted draft is deleted', async () => {
    fakeServer.onPost('/me/spaces').reply(201, PENDING_SPACE);
    const user = await openDraft('review');

    await pressButton(user, 'Submit for review');

    await screen.findByText('Sent for review');
    expect(useSpaceDraftStore.getState().draft).toBeNull();
  });

  test('a retry repeats the idempotency key of the draft', async () => {
    fakeServer.onPost('/me/spaces').networkErrorOnce();
    fakeServer.onPost('/me/spaces').reply(201, PENDING_SPACE);
    const user = await openDraft('review');

    await pressButton(user, 'Submit for review');
    await pressButton(user, 'Retry');

    await screen.findByText('Sent for review');
    const keys = fakeServer.history.post.map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual(['draft-key', 'draft-key']);
  });

  test('a file that the server has deleted is uploaded again', async () => {
    const error = buildErrorBody('upload_not_found', { uploadIds: ['expired'] });
    fakeServer.onPost('/me/spaces').reply(400, error);
    fakeServer.onPost('/media').reply(201, { id: 'fresh' });
    const user = await openDraft('review', { photos: [buildPhoto('a', 'expired')] });

    await pressButton(user, 'Submit for review');
    await advanceTime(100);

    expect(getDraftValues().photos).toEqual([buildPhoto('a', 'fresh')]);
  });

  test('submitting is disabled offline', async () => {
    await openDraft('review');

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
  });

  test('skipping ahead stops at the first invalid step', async () => {
    const user = await openDraft('address', { pricePerHour: 'free' });

    await selectStep(user, 'Review');

    expect(await screen.findByText('Enter a price from 1 to 10,000 ₽.')).toBeOnTheScreen();
  });

  test('submitting after the last photo was removed opens the photo step', async () => {
    fakeServer.onPost('/media').reply(400, buildErrorBody('file_damaged'));
    const user = await openDraft('review', { photos: [buildPhoto('a', null)] });
    await pressButton(user, 'Remove a.jpg');

    await pressButton(user, 'Submit for review');

    expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
  });
});

describe('draft', () => {
  const TOKEN_EXPIRY = { code: 'invalid_token', details: {} };

  function renderWithDraft() {
    saveDraft('details', { photos: [buildPhoto('a')] });
    return renderRoute('MySpaces');
  }

  test('an upload that finishes after the deletion does not restore the draft', async () => {
    const finishUpload = holdUploadResponse();
    const user = await openDraft('photos', { photos: [buildPhoto('a', null)] });
    await pressButton(user, 'Delete draft');
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    await finishUpload();

    expect(useSpaceDraftStore.getState().draft).toBeNull();
  });

  test('an expired token keeps the draft and its files for the same user', async () => {
    await renderWithDraft();

    act(() => endSession(TOKEN_EXPIRY));
    act(() => startSession({ token: 'new-token', userId: CURRENT_USER_ID }));
    await advanceTime(0);

    expect(getDraftValues().photos).toEqual([buildPhoto('a')]);
    expect(fakeFilesAdapter.deleteStoredFilesExcept).not.toHaveBeenCalledWith([]);
  });

  test('the draft of an expired session is erased when another user signs in', async () => {
    await renderWithDraft();
    act(() => endSession(TOKEN_EXPIRY));

    act(() => startSession({ token: 'new-token', userId: 'other-user' }));
    await advanceTime(0);

    expect(useSpaceDraftStore.getState().draft).toBeNull();
    expect(fakeFilesAdapter.deleteStoredFilesExcept).toHaveBeenLastCalledWith([]);
  });

  test('signing out erases the draft and its files', async () => {
    await renderWithDraft();

    act(() => endSession());

    expect(useSpaceDraftStore.getState().draft).toBeNull();
    expect(fakeFilesAdapter.deleteStoredFilesExcept).toHaveBeenLastCalledWith([]);
  });
});

describe('editing', () => {
  async function changePrice(user) {
    await selectStep(user, 'Prices');
    await user.paste(await screen.findByLabelText('Price per hour'), '150');
  }

  test('the review names the changes that need approval', async () => {
    const user = await openSpace();

    await changePrice(user);
    await pressButton(user, 'Review and save');

    expect(await screen.findByText(/Needs approval: prices\./)).toBeOnTheScreen();
  });

  test('keeping the current terms withdraws a pending revision', async () => {
    const revision = { ...buildOwnedSpace(), status: 'pending', pricePerHour: 150_00 };
    fakeServer.onPut('/me/spaces/space-1').reply(200, buildOwnedSpace());
    const user = await openSpace({ revision });

    await pressButton(user, 'Review and save');
    await pressButton(user, 'Keep the current terms');
    await pressButton(user, 'Save changes');

    await screen.findByText('Changes saved');
    expect(getRequestBodies('put', '/me/spaces/space-1')).toMatchObject([{ pricePerHour: 100_00 }]);
  });

  test('narrower hours list the bookings outside them', async () => {
    const period = { start: '2027-05-14T07:00:00Z', end: '2027-05-14T10:00:00Z' };
    const bookings = [
      { id: 'booking-1', status: 'paid', space: { timeZone: 'Europe/Moscow' }, ...period },
    ];
    fakeServer
      .onPost('/owner/spaces/space-1/conflicts')
      .replyOnce(200, { bookings: [], bookingCount: 0 });
    fakeServer.onPost('/owner/spaces/space-1/conflicts').reply(200, { bookings, bookingCount: 1 });
    const user = await openSpace();

    await selectStep(user, 'Availability');
    await pressButton(user, 'Nights');

    expect(await screen.findByText('Fri 14 May, 10:00–13:00')).toBeOnTheScreen();
  });

  test('paid bookings lock the address', async () => {
    await openSpace({ confirmedBookingCount: 1 });

    expect(screen.getByDisplayValue(PLACE.label)).toBeDisabled();
  });

  test('a locked address is the live one, not that of a rejected move', async () => {
    const revision = { ...buildOwnedSpace(), status: 'rejected', address: 'Арбат, 1' };

    await openSpace({ revision, confirmedBookingCount: 1 });

    expect(screen.getByDisplayValue(PLACE.label)).toBeOnTheScreen();
  });

  test('a cached copy is not edited when the space fails to load', async () => {
    queryClient.setQueryData(['spaces', 'owned', 'space-1'], buildOwnedSpace());
    fakeServer.onGet('/me/spaces/space-1').reply(503);

    await renderRoute('SpaceEditor', { spaceId: 'space-1' });
    await advanceTime(5000);

    expect(screen.queryByText('Where is it?')).not.toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Edit space' })).toBeOnTheScreen();
  });

  test('the wizard opens at the requested step', async () => {
    fakeServer.onGet('/me/spaces/space-1').reply(200, buildOwnedSpace());

    await renderRoute('SpaceEditor', { spaceId: 'space-1', step: 'details' });

    expect(await screen.findByDisplayValue('Gate code 4816')).toBeOnTheScreen();
  });

  test('a rejected space shows the reason', async () => {
    await openSpace({ status: 'rejected', rejectReason: 'The scan is blurred.' });

    expect(screen.getByText('Moderator: The scan is blurred.')).toBeOnTheScreen();
  });

  test('closing with changes asks first', async () => {
    const user = await openSpace();

    await changePrice(user);
    await pressButton(user, 'Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('typical prices', () => {
  function serveHourlyRange(pricePerHour) {
    fakeServer.onGet('/spaces/typical-prices').reply(200, { pricePerHour, pricePerDay: null });
  }

  test('the price step shows the range of comparable spaces', async () => {
    serveHourlyRange({ low: 100_00, high: 150_00, spaceCount: 8 });

    await openDraft('prices');

    expect(await screen.findByText('100–150 ₽/h')).toBeOnTheScreen();
  });

  test('the price step shows no range when the server has none', async () => {
    serveHourlyRange(null);

    await openDraft('prices');
    await advanceTime(100);

    expect(screen.queryByText(/similar spaces/)).not.toBeOnTheScreen();
  });
});
