import { act, fireEvent, screen } from '@testing-library/react-native';

import { endSession, startSession } from '@/stores/sessionStore';
import { useSpaceDraftStore } from '@/stores/spaceDraftStore';
import { fakeFilesAdapter } from '@/testing/adapters/fakeFilesAdapter';
import { buildOwnedSpace } from '@/testing/builders/ownedSpaces';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { advanceTime, CURRENT_USER_ID, renderRoute, setOnline } from '@/testing/render';
import {
  buildPhoto,
  getDraftValues,
  holdUploadResponse,
  openDraft,
  pressButton,
  saveDraft,
} from '@/testing/spaceEditor';

const PENDING_SPACE = buildOwnedSpace({ status: 'pending' });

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

    await user.press(screen.getByRole('tab', { name: 'Review' }));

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

describe('storage', () => {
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
