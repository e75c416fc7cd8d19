import { AVAILABILITY_PRESETS } from '@/utils/spaceEditor/availability';

/** An approved space. It also serves as an item of `GET /me/spaces`. */
export function buildOwnedSpace(overrides = {}) {
  return {
    id: 'space-1',
    status: 'approved',
    rejectReason: '',
    title: 'Courtyard bay',
    address: 'Тверская улица, 7',
    lat: 55.758,
    lon: 37.612,
    timeZone: 'Europe/Moscow',
    type: 'open',
    evCharging: false,
    maxHeightCm: null,
    lengthCm: null,
    widthCm: null,
    pricePerHour: 100_00,
    pricePerDay: 1000_00,
    instantBooking: true,
    rules: '',
    accessInfo: 'Gate code 4816',
    availability: AVAILABILITY_PRESETS.always,
    coverUrl: 'https://files.test/thumbnail.jpg',
    photos: [
      {
        id: 'photo-1',
        url: 'https://files.test/photo.jpg',
        thumbnailUrl: 'https://files.test/thumbnail.jpg',
      },
    ],
    documents: [
      { id: 'document-1', url: '/media/document-1', name: 'lease.pdf', mime: 'application/pdf' },
    ],
    ratingAvg: 0,
    ratingCount: 0,
    ownerId: 'current-user',
    owner: { id: 'current-user', name: 'Oleg', avatarUrl: null, ratingAvg: 0, ratingCount: 0 },
    revision: null,
    contentChange: null,
    confirmedBookingCount: 0,
    updatedAt: '2027-05-01T09:00:00Z',
    ...overrides,
  };
}
