import { CURRENT_USER_ID } from '../render';

import { buildBooking } from './bookings';

const OWNER_ACTIONS_BY_STATUS = { requested: ['accept', 'decline'], paid: ['cancel'] };

export function buildDriver(name) {
  return { id: `driver-${name}`, name, avatarUrl: null, ratingAvg: 0, ratingCount: 0 };
}

/** `buildBooking()` as the owner of the space receives it. */
export function buildOwnerBooking({ status = 'paid', ...fields } = {}) {
  return buildBooking({
    status,
    viewerRole: 'owner',
    allowedActions: OWNER_ACTIONS_BY_STATUS[status] ?? [],
    ownerId: CURRENT_USER_ID,
    driver: buildDriver('Denis'),
    ...fields,
  });
}

/** An open request with 21 hours left to answer. */
export function buildRequest(fields = {}) {
  return buildOwnerBooking({ status: 'requested', driverCompletedBookingCount: 0, ...fields });
}
