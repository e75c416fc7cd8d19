import { queryClient } from '@/services/queryClient';

function getCheckoutUrlKey(bookingId: string) {
  return ['checkoutUrl', bookingId] as const;
}

/** Keep a new booking's checkout for its screen. A deep link could forge a route parameter. */
export function storeCheckoutUrl(bookingId: string, checkoutUrl: string | null): void {
  queryClient.setQueryData(getCheckoutUrlKey(bookingId), checkoutUrl);
}

/** Return the stored URL once, because an attempt to pay can end its checkout. */
export function takeCheckoutUrl(bookingId: string): string | null {
  const queryKey = getCheckoutUrlKey(bookingId);
  const checkoutUrl = queryClient.getQueryData<string | null>(queryKey);
  queryClient.removeQueries({ queryKey });
  return checkoutUrl ?? null;
}
