const { defineConfig } = require('@playwright/test');

const { playwrightBaseConfig } = require('../preview/playwrightBaseConfig');

const COLOR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

module.exports = defineConfig({
  ...playwrightBaseConfig,
  testMatch: '*.scenes.js',
  projects: COLOR_SCHEMES.flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
