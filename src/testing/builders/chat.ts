import { CURRENT_USER_ID } from '../render';

export function buildMessage(sequence, overrides = {}) {
  return {
    id: `message-${sequence}`,
    threadId: 'thread-1',
    sequence,
    clientId: `client-${sequence}`,
    senderId: 'owner-1',
    text: `Text ${sequence}`,
    attachmentUrl: null,
    attachmentThumbnailUrl: null,
    hidden: false,
    createdAt: '2027-05-12T05:32:00Z',
    ...overrides,
  };
}

export function buildThread(overrides = {}) {
  return {
    id: 'thread-1',
    kind: 'booking',
    memberIds: [CURRENT_USER_ID, 'owner-1'],
    counterpart: { id: 'owner-1', name: 'Maxim', avatarUrl: null, ratingAvg: 0, ratingCount: 0 },
    space: { id: 'space-1', ownerId: 'owner-1', title: 'Courtyard bay', address: 'Arbat St, 1' },
    spacePhotoUrl: null,
    bookingId: null,
    booking: null,
    disputeId: null,
    lastMessage: buildMessage(1),
    lastMessageAt: '2027-05-12T05:32:00Z',
    unreadCount: 0,
    readOnlyReason: null,
    ...overrides,
  };
}
