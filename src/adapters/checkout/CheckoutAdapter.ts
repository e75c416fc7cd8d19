export type CheckoutAdapter = Record<string, never>;
