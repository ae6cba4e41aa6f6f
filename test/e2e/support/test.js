import { expect, test as baseTest } from '@playwright/test';

/** Playwright's `test`, failing on any uncaught error, console error or console warning. */
export const test = baseTest.extend({
  // A test that expects an error asserts on this array and then empties it.
  browserErrors: [
    async ({ context }, runTest) => {
      const browserErrors = [];
      context.on('weberror', (webError) =>
        browserErrors.push(`uncaught: ${webError.error().stack}`),
      );
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) {
          browserErrors.push(`${message.type()}: ${message.text()}`);
        }
      });

      await runTest(browserErrors);

      expect(browserErrors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
