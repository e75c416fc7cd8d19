import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';

import { buildPickedFile, fakeFilesAdapter } from '@/testing/adapters/fakeFilesAdapter';
import { buildErrorBody, fakeServer } from '@/testing/fakeServer';
import { advanceTime, setOnline } from '@/testing/render';
import {
  buildPhoto,
  getDraftValues,
  holdUploadResponse,
  openDraft,
  pressButton,
} from '@/testing/spaceEditor';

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

describe('opening a document', () => {
  const SUBMITTED_SCAN = { ...buildPhoto('scan'), remote: { thumbnailUrl: null } };

  async function openScan(scan) {
    const user = await openDraft('documents', { documents: [scan] });
    await pressButton(user, 'Open scan.jpg');
    return screen.getByLabelText('Photo 1 of 1');
  }

  test('a picked image opens from its copy on the phone', async () => {
    const image = await openScan(buildPhoto('scan'));

    expect(image.props.source).toMatchObject([
      { uri: await fakeFilesAdapter.getStoredUri('scan') },
    ]);
  });

  test('a submitted image is requested with the owner’s token', async () => {
    const image = await openScan(SUBMITTED_SCAN);

    expect(image.props.source).toMatchObject([
      {
        uri: expect.stringMatching(/\/media\/scan$/),
        headers: { Authorization: 'Bearer session-token' },
      },
    ]);
  });

  test('the image is not cached', async () => {
    const image = await openScan(SUBMITTED_SCAN);

    expect(image).toHaveProp('cachePolicy', 'none');
  });

  test('a progress indicator shows until the image has loaded', async () => {
    const image = await openScan(SUBMITTED_SCAN);
    const indicator = screen.getByRole('progressbar');

    fireEvent(image, 'load', { nativeEvent: {} });

    expect(indicator).not.toBeOnTheScreen();
  });

  test('a failed download closes the viewer with a message', async () => {
    const image = await openScan(SUBMITTED_SCAN);

    fireEvent(image, 'error', { nativeEvent: { error: 'Network request failed' } });

    expect(await screen.findByText(/^Couldn’t open the document/)).toBeOnTheScreen();
    expect(image).not.toBeOnTheScreen();
  });

  test('a PDF has no open button', async () => {
    await openDraft('documents');

    await screen.findByText('lease.pdf');
    expect(screen.queryByRole('button', { name: 'Open lease.pdf' })).not.toBeOnTheScreen();
  });
});
