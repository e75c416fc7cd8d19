import { callApi, createAccount } from './api';
import { bookSpace, createOwnedSpace, payBooking } from './bookings';

/** Return a new space that has one review, by a new driver named `authorName`. */
export async function createReviewedSpace({ authorName = 'Marina', text = 'A quiet yard.' } = {}) {
  const author = await createAccount({ name: authorName });
  const { owner, space } = await createOwnedSpace();
  const booking = await bookSpace(author, space);
  await payBooking(author, booking);
  await callApi('POST', `/dev/bookings/${booking.id}/end`);
  const body = { rating: 4, text };
  await callApi('POST', `/bookings/${booking.id}/review`, { account: author, body });
  return { author, owner, space };
}
