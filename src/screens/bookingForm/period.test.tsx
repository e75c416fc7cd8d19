import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSubmitButton, renderForm, TAKEN_AFTERNOON } from '@/testing/bookingFormScreen';
import { buildInterval, buildTime } from '@/testing/builders/schedule';
import { stubAvailability, stubQuote } from '@/testing/spaceStubs';

function findPeriodField(name) {
  return screen.findByRole('button', { name });
}

test('a duration chip updates the total', async () => {
  const user = await renderForm();

  await user.press(screen.getByRole('button', { name: '4 h' }));

  expect(await screen.findByText('Continue to payment · 600 ₽')).toBeOnTheScreen();
});

test('choosing a day keeps the time', async () => {
  const user = await renderForm();

  await user.press(screen.getByRole('radio', { name: 'Fri 14 May' }));

  expect(await findPeriodField('Start, Fri 14 May, 13:00')).toBeOnTheScreen();
});

test('a closed day cannot be chosen', async () => {
  await renderForm();

  expect(screen.getByRole('radio', { name: 'Sat 15 May, closed' })).toBeDisabled();
});

test("picking a start keeps the duration, in the space's time zone", async () => {
  const user = await renderForm({ space: { timeZone: 'Asia/Yekaterinburg' } });

  await user.press(await findPeriodField(/^Start,/));
  fireEvent.changeText(screen.getByLabelText('Date and time picker'), '2027-05-13T10:00+05:00');

  expect(await findPeriodField('End, Thu 13 May, 13:00')).toBeOnTheScreen();
});

test('a screen reader adjusts a handle by 15 minutes', async () => {
  await renderForm();

  fireEvent(screen.getByRole('adjustable', { name: 'End' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(await findPeriodField('End, Wed 12 May, 16:15')).toBeOnTheScreen();
});

test('a conflict is explained and disables the button', async () => {
  await renderForm({ intervals: TAKEN_AFTERNOON });

  expect(
    screen.getByText(/^Time unavailable. The space is taken from 15:00 to 20:00. End by 15:00/)
  ).toBeOnTheScreen();
  expect(getSubmitButton()).toBeDisabled();
});

test('one tap switches to the nearest free period', async () => {
  const user = await renderForm({ intervals: TAKEN_AFTERNOON });

  await user.press(screen.getByRole('button', { name: 'Switch to Wed 12 May, 12:00–15:00' }));

  await waitFor(() => expect(getSubmitButton()).toBeEnabled());
});

test('a shorter period is offered when none of the same length is free', async () => {
  await renderForm({
    intervals: [buildInterval('free', 13, 15), buildInterval('closed', 15, 72)],
  });

  expect(screen.getByText('Switch to Wed 12 May, 13:00–15:00')).toBeOnTheScreen();
});

test('a quote for time that was taken meanwhile reloads the timeline', async () => {
  const user = await renderForm();
  stubAvailability(TAKEN_AFTERNOON);
  stubQuote({ isAvailable: false });

  await user.press(screen.getByRole('button', { name: '4 h' }));

  expect(await screen.findByText(/^Time unavailable/)).toBeOnTheScreen();
});

test('one tap accepts the cheaper full day', async () => {
  const fullDayOffer = { end: new Date(buildTime(37)).toISOString(), total: 400_00 };
  const user = await renderForm({ quote: { fullDayOffer } });

  await user.press(screen.getByRole('button', { name: 'Extend' }));

  expect(await findPeriodField('End, Thu 13 May, 13:00')).toBeOnTheScreen();
});

test('one chip books a working day', async () => {
  const user = await renderForm();

  await user.press(screen.getByRole('button', { name: '9 h' }));

  expect(await findPeriodField('End, Wed 12 May, 22:00')).toBeOnTheScreen();
});

describe('list of free times', () => {
  async function openList() {
    const user = await renderForm({ intervals: TAKEN_AFTERNOON });
    await user.press(screen.getByRole('button', { name: 'List the free times' }));
    await screen.findByText(/^Pick a free time/);
    return user;
  }

  test('moves the period into the chosen time', async () => {
    const user = await openList();

    await user.press(screen.getByRole('button', { name: /20:00–24:00/ }));

    expect(await findPeriodField('Start, Wed 12 May, 20:00')).toBeOnTheScreen();
  });

  test('shows taken time without offering it', async () => {
    await openList();

    expect(screen.getByText('15:00–20:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /15:00–20:00/ })).not.toBeOnTheScreen();
  });
});
