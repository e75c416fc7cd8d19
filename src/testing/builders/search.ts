export function buildPin(overrides = {}) {
  return {
    id: 'space-1',
    lat: 55.7625,
    lon: 37.6475,
    pricePerHour: 15_000,
    evCharging: false,
    ...overrides,
  };
}

export function buildMapMarkers(overrides = {}) {
  return { pins: [buildPin()], clusters: [], timeZone: 'Europe/Moscow', ...overrides };
}

export function buildSpaceCard(overrides = {}) {
  return {
    ...buildPin(),
    title: 'Courtyard by Chistye Prudy',
    address: 'Chaplygina St, 15',
    type: 'open',
    instantBooking: true,
    pricePerDay: null,
    ratingAvg: 4.9,
    ratingCount: 48,
    thumbnailUrl: null,
    distanceMeters: null,
    total: null,
    ...overrides,
  };
}
