export function buildProfile(overrides = {}) {
  return {
    id: 'current-user',
    name: 'Anna',
    phone: '+79005550142',
    avatarUrl: null,
    language: 'en',
    ratingAvg: 0,
    ratingCount: 0,
    role: 'user',
    status: 'active',
    createdAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildVehicle(overrides = {}) {
  return { id: 'vehicle-1', plate: 'А482КМ797', label: 'Kia Rio', heightCm: null, ...overrides };
}
