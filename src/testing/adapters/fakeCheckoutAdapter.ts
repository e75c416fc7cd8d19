export const fakeCheckoutAdapter = {};
