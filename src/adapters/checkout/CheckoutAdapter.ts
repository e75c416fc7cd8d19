export type CheckoutAdapter = {
  /**
   * Show the provider's page and resolve when it has closed. How it closed says nothing about the
   * payment: a browser can report a cancellation after a successful one.
   */
  openCheckout: (checkoutUrl: string) => Promise<void>;
};
