/** `npm run screenshots` runs the scenarios of e2e/screenshots on the end-to-end servers. */
import endToEndConfig from './playwright.config';

export default {
  ...endToEndConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.screens.ts',
  timeout: 600_000,
  // Without motion, a layout is final as soon as it has rendered.
  use: { ...endToEndConfig.use, contextOptions: { reducedMotion: 'reduce' } },
};
