const { defineConfig } = require('@playwright/test');

const { playwrightBaseConfig } = require('../preview/playwrightBaseConfig');

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

module.exports = defineConfig({
  ...playwrightBaseConfig,
  testMatch: '*.scenes.js',
  projects: VIEWPORTS.map((viewport) => ({
    name: String(viewport.width),
    use: { viewport, deviceScaleFactor: 1.5 },
  })),
});
