import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { fakeNotificationsAdapter } from '@/testing/adapters/fakeNotificationsAdapter';
import { advanceTime, renderRoute } from '@/testing/render';

async function openLanguageSheet() {
  const user = await renderRoute('Profile');
  await user.press(screen.getByRole('button', { name: /Language/ }));
  return user;
}

async function openNotification(link) {
  const [openLink] = fakeNotificationsAdapter.subscribeToOpenedLinks.mock.lastCall;
  act(() => openLink(link));
  await advanceTime(1000);
}

/** Record the back handlers, and return a function that calls them as Android does. */
function mockBackButton() {
  let handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers = [handler, ...handlers];
    return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
  });
  return async () => {
    act(() => void handlers.some((handler) => handler()));
    await advanceTime(1000);
  };
}

test('closes on the back button', async () => {
  const pressBack = mockBackButton();
  await openLanguageSheet();

  await pressBack();

  expect(screen.queryByRole('radio', { name: 'English' })).not.toBeOnTheScreen();
});

test('is hidden while a screen that a notification opened covers its own', async () => {
  await openLanguageSheet();

  await openNotification('dvorik://earnings');

  expect(screen.queryByRole('radio', { name: 'English' })).not.toBeOnTheScreen();
});

test('returns when the back button closes the covering screen', async () => {
  const pressBack = mockBackButton();
  await openLanguageSheet();
  await openNotification('dvorik://earnings');

  await pressBack();

  expect(screen.getByRole('radio', { name: 'English' })).toBeOnTheScreen();
});

describe('with a screen reader', () => {
  beforeEach(() => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  });

  afterEach(() => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  });

  test('hides the screen behind it', async () => {
    await openLanguageSheet();

    expect(screen.queryByRole('button', { name: 'Sign out' })).not.toBeOnTheScreen();
  });

  test('reveals the screen when it closes', async () => {
    const user = await openLanguageSheet();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  test('does not hide a screen that covers its own', async () => {
    await openLanguageSheet();

    await openNotification('dvorik://earnings');

    expect(screen.getByRole('heading', { name: 'Earnings' })).toBeOnTheScreen();
  });

  test('hides the sheet behind it', async () => {
    const user = await openLanguageSheet();

    await user.press(screen.getByText('Appearance', { includeHiddenElements: true }));

    expect(screen.queryByRole('radio', { name: 'English' })).not.toBeOnTheScreen();
  });
});
