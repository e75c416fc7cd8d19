import type { CheckoutAdapter } from './CheckoutAdapter';

export const nativeCheckoutAdapter: CheckoutAdapter = {};
