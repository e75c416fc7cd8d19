/** A browser that closes as soon as it has opened. */
export const fakeCheckoutAdapter = { openCheckout: jest.fn(async () => {}) };
