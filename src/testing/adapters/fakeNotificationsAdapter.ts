export const fakeNotificationsAdapter = {
  saveChannels: jest.fn(async () => {}),
  requestPermission: jest.fn(async () => {}),
  isPermissionBlocked: jest.fn(async () => false),
  getPushToken: jest.fn(async () => null),
  subscribeToPushToken: jest.fn(() => () => {}),
  subscribeToOpenedLinks: jest.fn(() => () => {}),
  replaceReminders: jest.fn(async () => {}),
  dismissAll: jest.fn(async () => {}),
};
