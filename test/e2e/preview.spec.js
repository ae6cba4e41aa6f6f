import { buildAppData } from '../builders';
import { dragByTouch, getControl, openTab } from './support/actions';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a vertical drag on the calendar scrolls the screen', async ({ page }) => {
    await openApp(page, { appData: buildAppData() });

    await dragByTouch(page, getControl(page, 'button', 'Wednesday 14 October'), { y: -200 });

    await expect(getControl(page, 'group', 'October take-home, 0 yen')).not.toBeInViewport();
  });

  test('an amount that is wider than its calendar cell shrinks to fit', async ({ page }) => {
    await openApp(page, { appData: buildAppData({ expenses: [{ amountYen: 9_999_999 }] }) });

    const amount = page.getByText('−9,999,999', { exact: true });

    await expect.poll(() => amount.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  });
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false });

  test('the app is a centred column as wide as a phone', async ({ page }) => {
    await openApp(page, { appData: buildAppData() });

    expect(await page.getByRole('tablist').boundingBox()).toMatchObject({ x: 445, width: 390 });
  });

  test('a chart takes its width from the column', async ({ page }) => {
    await openApp(page, { appData: buildAppData({ treatments: [{}] }) });

    await openTab(page, 'Reports');

    await expect(page.locator('svg').first()).toHaveAttribute('width', '344');
  });
});
