import { buildPublicUser } from './space';

export function buildReview(overrides = {}) {
  return {
    id: 'review-1',
    spaceId: 'space-1',
    authorId: 'driver-1',
    author: buildPublicUser({ id: 'driver-1', name: 'Marina' }),
    rating: 5,
    text: 'Quiet yard, wide bay.',
    hidden: false,
    createdAt: '2027-05-06T09:00:00Z',
    ...overrides,
  };
}
