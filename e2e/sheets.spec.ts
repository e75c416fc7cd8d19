import { expect, test } from '@playwright/test';

import { openApp } from './support/app';
import { createConversation } from './support/chat';

const OPEN_KEYBOARD_FRAMES = Array(8).fill(440);
const CLOSING_KEYBOARD_FRAMES = [200, 180, 160, 140, 100, 60, 0];
// Longer than the animation of a sheet that closes.
const CLOSED_KEYBOARD_FRAMES = Array(40).fill(0);

/** Shorten the app by each of `keyboardHeights` for one frame, as a moving keyboard does. */
function moveKeyboard(page, keyboardHeights) {
  return page.evaluate(async (heights) => {
    for (const height of heights) {
      document.getElementById('root').style.height = `calc(100% - ${height}px)`;
      await new Promise(requestAnimationFrame);
    }
  }, keyboardHeights);
}

test('a sheet stays open while the keyboard opens and closes repeatedly', async ({ page }) => {
  const { driver, threadPath } = await createConversation();
  await openApp(page, driver, threadPath);
  await page.getByRole('button', { name: 'Report chat' }).click();
  await page.getByLabel('Comment (optional)').click();

  const cycleFrames = [...OPEN_KEYBOARD_FRAMES, ...CLOSING_KEYBOARD_FRAMES];
  await moveKeyboard(page, [...Array(8).fill(cycleFrames).flat(), ...CLOSED_KEYBOARD_FRAMES]);

  await expect(page.getByRole('button', { name: 'Send report' })).toBeInViewport({ ratio: 1 });
});
