import { io } from 'socket.io-client';

import { API_URL, callApi, createAccount } from './api';
import { bookSpace, createOwnedSpace, payBooking } from './bookings';
import { CONSOLE_URL } from './staff';

const LONG_NAME = 'Константин Александрович Преображенский-Волконский';
const LONG_TITLE = 'Тёплое место в подземном паркинге жилого комплекса «Северное сияние», у лифта';
const MESSAGES = ['Здравствуйте!', 'Шлагбаум не открылся, а деньги списались. Что мне делать?'];

async function sendMessages(account, threadId) {
  const socket = io(API_URL, { transports: ['websocket'], auth: { token: account.token } });
  for (const [index, text] of MESSAGES.entries()) {
    await socket.emitWithAck('message:send', { threadId, clientId: `${threadId}-${index}`, text });
  }
  socket.close();
}

/** Create records with long texts and large prices, and return the paths of their pages. */
async function createRecordPaths() {
  const driver = await createAccount({ name: LONG_NAME });
  const { owner, space } = await createOwnedSpace({ title: LONG_TITLE });
  const { space: pendingSpace } = await createOwnedSpace({
    ownerId: driver.user.id,
    status: 'pending',
    title: LONG_TITLE,
    pricePerHour: 9_999_50,
    pricePerDay: 100_000_00,
  });
  const booking = await bookSpace(driver, space);
  await payBooking(driver, booking);
  const dispute = await callApi('POST', `/bookings/${booking.id}/disputes`, {
    account: driver,
    body: { reason: 'notAsDescribed', text: MESSAGES[1] },
  });
  const supportThread = await callApi('POST', '/support/thread', { account: driver });
  const bookingThread = await callApi('POST', `/spaces/${space.id}/thread`, { account: driver });
  for (const threadId of [dispute.threadId, supportThread.id, bookingThread.id]) {
    await sendMessages(driver, threadId);
  }
  const report = await callApi('POST', '/reports', {
    account: owner,
    body: { targetType: 'thread', targetId: bookingThread.id, reason: 'spam' },
  });
  return {
    'listing-long-texts': `/spaces/${pendingSpace.id}`,
    'published-space': `/spaces/${space.id}`,
    booking: `/bookings/${booking.id}`,
    dispute: `/disputes/${dispute.id}`,
    'support-chat': `/threads/${supportThread.id}`,
    'chat-report': `/reports/${report.id}`,
    user: `/users/${driver.user.id}`,
    'user-spaces': `/users/${driver.user.id}?tab=spaces`,
    'user-without-records': `/users/${owner.user.id}?tab=driver`,
    'no-payouts': `/payouts/${owner.user.id}`,
    'audit-log-empty': `/audit-log?action=suspend_user&affected_user_id=${owner.user.id}`,
  };
}

// The demo's items are the oldest of their queues, and no test decides them.
const DEMO_ITEMS = {
  'review-report': ['reports', 0],
  'space-report': ['reports', 1],
  'listing-with-duplicate': ['listings', 1],
  'changed-price': ['revisions', 0],
  'changed-address': ['revisions', 1],
  'changed-content': ['content', 0],
  'failed-refund': ['refunds', 0],
  payout: ['payouts', 0],
};

async function findDemoItemPath(consolePage, [queueSlug, rowIndex]) {
  const response = await consolePage.request.get(`${CONSOLE_URL}/queues/${queueSlug}`);
  const links = (await response.text()).matchAll(/class="row-link" href="\/staff(.+?)"/g);
  return [...links][rowIndex][1];
}

/** Return the URL of every kind of console page, by name. `consolePage` must be signed in. */
export async function arrangeConsoleUrls(consolePage) {
  const paths = {
    dashboard: '/',
    'queue-listings': '/queues/listings',
    'queue-reports': '/queues/reports',
    'queue-support': '/queues/support',
    'queue-support-done': '/queues/support?tab=finished',
    'queue-empty': '/dev/empty-queues/listings',
    'search-spaces': '/search?q=паркинг',
    'search-users': '/search?q=Test User',
    'search-bookings': '/search?q=А482КМ797',
    'search-empty': '/search?q=000',
    'audit-log': '/audit-log',
    'password-change': '/password',
    'not-found': '/unknown',
    ...(await createRecordPaths()),
  };
  for (const [name, item] of Object.entries(DEMO_ITEMS)) {
    paths[name] = await findDemoItemPath(consolePage, item);
  }
  return Object.fromEntries(
    Object.entries(paths).map(([name, path]) => [name, CONSOLE_URL + path])
  );
}
