import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { panMap } from '@/testing/adapters/fakeMapAdapter';
import { buildBooking } from '@/testing/builders/bookings';
import { buildMessage, buildThread } from '@/testing/builders/chat';
import { buildInterval, buildPeriod } from '@/testing/builders/schedule';
import { buildSpace } from '@/testing/builders/space';
import { buildPage, fakeServer } from '@/testing/fakeServer';
import { acceptSocket, fakeSocket } from '@/testing/fakeSocket';
import { renderMap } from '@/testing/mapScreen';
import { getRenderedTexts, onTextRender } from '@/testing/profiledText';
import { advanceTime, renderRoute } from '@/testing/render';
import { stubAvailability, stubQuote } from '@/testing/spaceStubs';
import { serializePeriod } from '@/utils/bookingPeriods';

jest.mock('@/components/common/Text', () => jest.requireActual('@/testing/profiledText'));

const DURATION_CHIP_LABEL = '4\u00a0h';

Object.assign(fakeSocket, { emit: jest.fn() });

/** Wait until `text` has rendered and pending updates are done, then discard the recorded renders. */
async function startRecordingAfter(text) {
  await waitFor(() => expect(getRenderedTexts()).toContain(text));
  await advanceTime(1000);
  onTextRender.mockClear();
}

test.each(['Where to park?', 'Any time'])('a pan does not re-render "%s"', async (text) => {
  await renderMap();
  await startRecordingAfter(text);

  panMap({ lat: 55.8, lon: 37.5 });
  await advanceTime(1000);

  expect(getRenderedTexts()).not.toContain(text);
});

test.each(['awaitingPayment', 'active'])(
  'the countdown of an %s booking does not re-render the space',
  async (status) => {
    const booking = buildBooking({ status });
    fakeServer.onGet('/bookings/booking-1').reply(200, booking);
    await renderRoute('BookingDetail', { bookingId: 'booking-1' });
    await startRecordingAfter(booking.space.title);

    await advanceTime(20_000);

    expect(onTextRender).toHaveBeenCalled();
    expect(getRenderedTexts()).not.toContain(booking.space.title);
  }
);

test('typing a note does not re-render the period editor', async () => {
  fakeServer.onGet('/spaces/space-1').reply(200, buildSpace());
  fakeServer.onGet('/me/vehicles').reply(200, []);
  stubAvailability([buildInterval('free', 0, 72)]);
  stubQuote();
  const period = serializePeriod(buildPeriod(13, 16));
  const user = await renderRoute('BookingForm', { spaceId: 'space-1', period });
  await user.press(await screen.findByText('Add a note for the owner'));
  await startRecordingAfter(DURATION_CHIP_LABEL);

  fireEvent.changeText(screen.getByLabelText('Note for the owner'), 'Blue car');

  expect(getRenderedTexts()).not.toContain(DURATION_CHIP_LABEL);
});

test('typing a message does not re-render the history', async () => {
  fakeServer.onGet('/threads/thread-1').reply(200, buildThread());
  fakeServer.onGet('/threads/thread-1/messages').reply(200, buildPage([buildMessage(1)]));
  fakeServer.onPost('/threads/thread-1/read').reply(204);
  await renderRoute('Thread', { threadId: 'thread-1' });
  await acceptSocket();
  await startRecordingAfter('Text 1');

  fireEvent.changeText(screen.getByLabelText('Message'), 'On my way');

  expect(getRenderedTexts()).not.toContain('Text 1');
});
