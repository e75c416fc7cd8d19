export function buildPublicUser(overrides = {}) {
  return {
    id: 'owner-1',
    name: 'Maxim',
    avatarUrl: null,
    ratingAvg: 4.8,
    ratingCount: 63,
    ...overrides,
  };
}

export function buildSpace(overrides = {}) {
  return {
    id: 'space-1',
    status: 'approved',
    title: 'Courtyard by Chistye Prudy',
    address: 'Chaplygina St, 15',
    lat: 55.7625,
    lon: 37.6475,
    timeZone: 'Europe/Moscow',
    type: 'open',
    evCharging: false,
    maxHeightCm: null,
    lengthCm: null,
    widthCm: null,
    pricePerHour: 15_000,
    pricePerDay: 120_000,
    instantBooking: true,
    rules: 'Cars only. Keep the arch clear.',
    photos: [1, 2].map((number) => ({
      id: `photo-${number}`,
      url: `http://server.test/photo-${number}.jpg`,
      thumbnailUrl: `http://server.test/thumbnail-${number}.jpg`,
    })),
    availability: [0, 1, 2, 3, 4, 5].map((weekday) => ({ weekday, from: '08:00', to: '22:00' })),
    ratingAvg: 4.9,
    ratingCount: 48,
    ownerId: 'owner-1',
    owner: buildPublicUser(),
    updatedAt: '2027-05-01T09:00:00Z',
    ...overrides,
  };
}
