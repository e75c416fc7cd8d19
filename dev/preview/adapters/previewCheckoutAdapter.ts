import type { CheckoutAdapter } from '@/adapters/checkout/CheckoutAdapter';

function createBrowserDialog(checkoutUrl: URL): HTMLDialogElement {
  const dialog = document.createElement('dialog');
  dialog.className = 'preview-browser';
  const closeButton = document.createElement('button');
  closeButton.textContent = `✕  ${checkoutUrl.host}`;
  closeButton.ariaLabel = 'Close the browser';
  closeButton.onclick = () => dialog.close();
  const frame = document.createElement('iframe');
  frame.title = 'Checkout';
  frame.src = checkoutUrl.href;
  dialog.append(closeButton, frame);
  return dialog;
}

/** Shows the checkout in a frame. Like the iOS browser, it closes itself at the return link. */
export const previewCheckoutAdapter: CheckoutAdapter = {
  openCheckout(checkoutUrl) {
    const pageUrl = new URL(checkoutUrl);
    const dialog = createBrowserDialog(pageUrl);

    // In a frame, the fake provider's page posts the return link instead of following it.
    function closeAtReturnLink({ origin, data }: MessageEvent<{ returnUrl?: string }>) {
      if (origin === pageUrl.origin && data.returnUrl) {
        dialog.close();
      }
    }

    window.addEventListener('message', closeAtReturnLink);
    document.body.append(dialog);
    dialog.showModal();
    return new Promise((resolve) => {
      dialog.onclose = () => {
        window.removeEventListener('message', closeAtReturnLink);
        dialog.remove();
        resolve();
      };
    });
  },
};
