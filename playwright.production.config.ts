/** The same tests against the production topology, which `npm run test:production` starts. */
import developmentConfig from './playwright.config';

export default {
  ...developmentConfig,
  // The topology's certificate is self-signed.
  use: { ...developmentConfig.use, ignoreHTTPSErrors: true },
  webServer: { ...developmentConfig.webServer, command: 'tsx dev/runner/startPreviewBuild.ts' },
};
