import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fakeCheckoutAdapter } from '@/testing/adapters/fakeCheckoutAdapter';
import { getMapProps } from '@/testing/adapters/fakeMapAdapter';
import { buildBooking } from '@/testing/builders/bookings';
import { buildVehicle } from '@/testing/builders/profile';
import { buildInterval } from '@/testing/builders/schedule';
import { buildSpace } from '@/testing/builders/space';
import { fakeServer } from '@/testing/fakeServer';
import { getLastParameters, getRequests, renderMap } from '@/testing/mapScreen';
import { advanceTime, renderRoute } from '@/testing/render';
import { stubAvailability, stubQuote } from '@/testing/spaceStubs';

const QUOTE_PATH = '/spaces/space-1/quote';

describe('map', () => {
  test('requests the pins of its layout without waiting for the canvas', async () => {
    await renderMap();

    fireEvent(screen.getByTestId('map'), 'layout', {
      nativeEvent: { layout: { width: 400, height: 800 } },
    });
    await advanceTime(100);

    expect(getLastParameters('/spaces').bbox).toBe('37.60872,55.74614,37.62588,55.76546');
  });

  test('sends no second request for bounds that differ by rounding', async () => {
    await renderMap();
    const { camera, onViewportChange } = getMapProps();
    const bounds = getLastParameters('/spaces').bbox.split(',').map(Number);

    onViewportChange({ ...camera, bounds: bounds.map((degrees) => degrees + 0.00004) }, 'camera');
    await advanceTime(100);

    expect(getRequests('/spaces')).toHaveLength(1);
  });
});

describe('booking form', () => {
  beforeEach(() => {
    fakeServer.onGet('/spaces/space-1').reply(200, buildSpace({ instantBooking: true }));
    fakeServer.onGet('/me/vehicles').reply(200, [buildVehicle()]);
    stubQuote();
  });

  async function renderPricedForm() {
    stubAvailability([buildInterval('free', 0, 72)]);
    const user = await renderRoute('BookingForm', { spaceId: 'space-1' });
    await screen.findByText('Total');
    return user;
  }

  async function continueToPayment() {
    const booking = buildBooking({ status: 'awaitingPayment' });
    fakeServer.onPost('/bookings').reply(201, { ...booking, checkoutUrl: 'https://pay.test/1' });
    fakeServer.onGet('/bookings/booking-1').reply(200, booking);
    const user = await renderPricedForm();
    await user.press(screen.getByRole('button', { name: /^Continue to payment/ }));
    await waitFor(() => expect(fakeCheckoutAdapter.openCheckout).toHaveBeenCalled());
    return user;
  }

  test('requests the quote without waiting for the availability', async () => {
    fakeServer.onGet('/spaces/space-1/availability').reply(() => new Promise(() => undefined));

    await renderRoute('BookingForm', { spaceId: 'space-1' });
    await advanceTime(100);

    expect(getRequests(QUOTE_PATH)).toHaveLength(1);
  });

  test('shows the prefetched quote without a second request', async () => {
    await renderPricedForm();

    expect(getRequests(QUOTE_PATH)).toHaveLength(1);
  });

  test('opens the checkout that the creation returned', async () => {
    await continueToPayment();

    expect(fakeCheckoutAdapter.openCheckout.mock.calls).toEqual([['https://pay.test/1']]);
    expect(fakeServer.history.post.map(({ url }) => url)).toEqual(['/bookings']);
  });

  test('a second attempt to pay requests the current checkout', async () => {
    fakeServer.onPost('/bookings/booking-1/pay').reply(200, { checkoutUrl: 'https://pay.test/2' });
    const user = await continueToPayment();

    await user.press(await screen.findByRole('button', { name: /^Pay/ }));

    await waitFor(() =>
      expect(fakeCheckoutAdapter.openCheckout).toHaveBeenLastCalledWith('https://pay.test/2')
    );
  });
});
