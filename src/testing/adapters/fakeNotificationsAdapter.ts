export const fakeNotificationsAdapter = {};
