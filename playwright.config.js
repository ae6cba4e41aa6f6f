const { defineConfig } = require('@playwright/test');

const { playwrightBaseConfig } = require('./dev/preview/playwrightBaseConfig');

module.exports = defineConfig({
  ...playwrightBaseConfig,
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  projects: [{ name: 'e2e', use: { viewport: { width: 390, height: 844 } } }],
});
