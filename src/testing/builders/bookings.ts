import { CURRENT_USER_ID } from '../render';

const FIELDS_BY_STATUS = {
  requested: {
    answerDeadline: '2027-05-13T03:00:00Z',
    paymentDeadline: null,
    allowedActions: ['cancel'],
    cancellationRefund: 0,
  },
  awaitingPayment: { allowedActions: ['pay', 'cancel'], cancellationRefund: 0 },
  paid: {
    paymentId: 'payment-1',
    paymentStatus: 'succeeded',
    accessInfo: 'Enter 4816 at the gate.',
    allowedActions: ['cancel'],
    cancellationRefund: 450_00,
  },
  active: {
    start: '2027-05-12T04:42:00Z',
    end: '2027-05-12T07:42:00Z',
    paymentId: 'payment-1',
    paymentStatus: 'succeeded',
    accessInfo: 'Enter 4816 at the gate.',
    freeCancellationDeadline: null,
  },
  completed: { paymentId: 'payment-1', paymentStatus: 'succeeded', freeCancellationDeadline: null },
};

function buildParty(id, name) {
  return { id, name, avatarUrl: null, ratingAvg: 0, ratingCount: 0 };
}

/** A driver's booking for Friday 14 May, 10:00–13:00 in Moscow, with fields that suit `status`. */
export function buildBooking({ status = 'paid', ...fields } = {}) {
  const booking = {
    id: 'booking-1',
    status,
    viewerRole: 'driver',
    allowedActions: [],
    spaceId: 'space-1',
    driverId: CURRENT_USER_ID,
    ownerId: 'owner-1',
    space: {
      id: 'space-1',
      title: 'Courtyard by the pond',
      address: 'Chaplygina St, 15',
      coverThumbnailUrl: null,
      lat: 55.76,
      lon: 37.64,
      timeZone: 'Europe/Moscow',
    },
    driver: buildParty(CURRENT_USER_ID, 'Anna'),
    owner: buildParty('owner-1', 'Maxim'),
    start: '2027-05-14T07:00:00Z',
    end: '2027-05-14T10:00:00Z',
    plate: 'А482КМ797',
    note: '',
    rules: '',
    total: 450_00,
    price: { dayCount: 0, pricePerDay: null, hourCount: 3, pricePerHour: 150_00, total: 450_00 },
    createdAt: '2027-05-12T05:57:00Z',
    answerDeadline: null,
    paymentDeadline: '2027-05-12T06:12:00Z',
    freeCancellationDeadline: '2027-05-13T07:00:00Z',
    accessDeadline: '2027-05-14T11:00:00Z',
    accessInfo: null,
    closedBy: '',
    declineReason: '',
    cancelReason: '',
    paymentId: null,
    paymentStatus: null,
    cancellationRefund: null,
    refunds: [],
    originalBookingId: null,
    extensions: [],
    series: null,
    seriesDays: [],
    seriesCancellation: null,
    renewal: null,
    ...FIELDS_BY_STATUS[status],
    ...fields,
  };
  return { combinedStart: booking.start, combinedEnd: booking.end, ...booking };
}
