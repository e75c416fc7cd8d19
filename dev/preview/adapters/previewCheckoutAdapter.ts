import type { CheckoutAdapter } from '@/adapters/checkout/CheckoutAdapter';

export const previewCheckoutAdapter: CheckoutAdapter = {};
