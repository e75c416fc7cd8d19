export const fakeNotificationsAdapter = {
  requestPermission: jest.fn(async () => {}),
  getPushToken: jest.fn(async () => null),
  subscribeToOpenedLinks: jest.fn(() => () => {}),
  replaceReminders: jest.fn(async () => {}),
  dismissAll: jest.fn(async () => {}),
};
