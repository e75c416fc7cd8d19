import { CURRENT_USER_ID } from '../render';

export function buildDispute(overrides = {}) {
  return {
    id: 'dispute-1',
    bookingId: 'booking-1',
    openedBy: CURRENT_USER_ID,
    reason: 'damage',
    text: '',
    photos: [],
    isUrgent: false,
    status: 'open',
    resolution: '',
    refundAmount: null,
    threadId: 'thread-1',
    createdAt: '2027-05-12T05:50:00Z',
    ...overrides,
  };
}
