import { screen } from '@testing-library/react-native';

import { BookingReviewCard } from './BookingReviewCard';

import { buildReview } from '@/testing/builders/reviews';
import { buildErrorBody, fakeServer, getRequestBodies } from '@/testing/fakeServer';
import { renderWithProviders, setOnline } from '@/testing/render';

const PATH = '/bookings/booking-1/review';

function renderCard(review = null) {
  fakeServer.onGet(PATH).reply(200, { review });
  return renderWithProviders(<BookingReviewCard bookingId="booking-1" spaceTitle="Courtyard" />);
}

async function writeDraft() {
  const user = await renderCard();
  await user.press(await screen.findByRole('radio', { name: '4 stars' }));
  await user.paste(await screen.findByLabelText('Comment (optional)'), 'Easy to find');
  return user;
}

test('publishes the rating and the text', async () => {
  fakeServer.onPost(PATH).reply(201, buildReview());
  const user = await writeDraft();

  await user.press(screen.getByRole('button', { name: 'Publish review' }));

  expect(await screen.findByText('Your review')).toBeOnTheScreen();
  expect(getRequestBodies('post', PATH)).toEqual([{ rating: 4, text: 'Easy to find' }]);
});

test('keeps the text when the sheet is closed', async () => {
  const user = await writeDraft();

  await user.press(screen.getByRole('button', { name: 'Close' }));
  await user.press(screen.getByRole('radio', { name: '5 stars' }));

  expect(await screen.findByDisplayValue('Easy to find')).toBeOnTheScreen();
});

test('shows the review that an earlier attempt saved', async () => {
  const user = await writeDraft();
  fakeServer.onPost(PATH).reply(409, buildErrorBody('already_reviewed'));
  fakeServer.onGet(PATH).reply(200, { review: buildReview() });

  await user.press(screen.getByRole('button', { name: 'Publish review' }));

  expect(await screen.findByText('Quiet yard, wide bay.')).toBeOnTheScreen();
});

test('says why publishing is disabled while offline', async () => {
  await writeDraft();

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Connect to publish' })).toBeDisabled();
});

test('tells the author that their review is hidden', async () => {
  await renderCard(buildReview({ hidden: true }));

  expect(await screen.findByText(/A moderator hid this review/)).toBeOnTheScreen();
});
