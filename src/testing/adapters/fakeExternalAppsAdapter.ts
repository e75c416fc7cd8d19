export const fakeExternalAppsAdapter = {
  openDirections: jest.fn(async () => {}),
  shareText: jest.fn(async () => {}),
};
