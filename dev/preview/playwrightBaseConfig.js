const { findChromium } = require('./findChromium');
const { PREVIEW_DIRECTORY, ROOT_DIRECTORY } = require('./previewSettings');

/** Settings common to the end-to-end tests and the screenshots. */
const playwrightBaseConfig = {
  outputDir: `${PREVIEW_DIRECTORY}-results`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 15_000,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        // Software compositing is several times faster than an emulated GPU.
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  webServer: {
    command: 'node dev/preview/servePreview.js',
    cwd: ROOT_DIRECTORY,
    // Playwright stores the named group in the environment, where it is the default baseURL.
    wait: { stdout: /Serving the preview at (?<playwright_test_base_url>\S+)/ },
  },
};

module.exports = { playwrightBaseConfig };
