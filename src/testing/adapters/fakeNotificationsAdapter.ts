export const fakeNotificationsAdapter = {
  requestPermission: jest.fn(async () => {}),
  getPushToken: jest.fn(async () => null),
  subscribeToOpenedLinks: jest.fn(() => () => {}),
  dismissAll: jest.fn(async () => {}),
};
