import { buildAppData } from '../builders';
import { dragByTouch, expectFigure, getControl, openTab, pressButtons } from './support/actions';
import { openApp, reloadApp } from './support/openApp';
import { openMenuSection } from './support/routes';
import { expect, test } from './support/test';

for (const { x, expectedMonth } of [
  { x: -150, expectedMonth: 'November' },
  { x: 150, expectedMonth: 'September' },
]) {
  test(`a swipe by ${x} points changes the month to ${expectedMonth}`, async ({ page }) => {
    await openApp(page, { appData: buildAppData() });

    await dragByTouch(page, getControl(page, 'button', 'Wednesday 14 October'), { x });

    await expectFigure(page, `${expectedMonth} take-home, 0 yen`);
  });
}

test('a drag reorders courses, and the form keeps the order after a reload', async ({ page }) => {
  const courses = [{ name: 'Aroma' }, { name: 'Body' }, { name: 'Foot' }];
  await openApp(page, { appData: buildAppData({ courses }) });
  await openMenuSection(page, 'Courses');

  await dragByTouch(page, getControl(page, 'button', 'Reorder Aroma'), { y: 170, holdMs: 400 });

  await expect(page.getByRole('button', { name: /60 min/ })).toContainText([
    'Body',
    'Foot',
    'Aroma',
  ]);
  await reloadApp(page);
  await pressButtons(page, 'Add treatment');
  await expect(page.getByRole('radio', { name: /60 min/ })).toContainText([
    'Body',
    'Foot',
    'Aroma',
  ]);
});

test('a touch on the daily chart shows the nearest day’s take-home', async ({ page }) => {
  const appData = buildAppData({ treatments: [{}], expenses: [{ date: '2026-10-02' }] });
  await openApp(page, { appData });
  await openTab(page, 'Reports');

  await getControl(page, 'img', /^Take-home by day/).tap({ position: { x: 70, y: 60 } });

  await expect(page.getByText('Fri 2 · −¥1,000')).toBeVisible();
});

test('the release that ends a swipe does not open the day under it', async ({ page }) => {
  await openApp(page, { appData: buildAppData() });
  const cell = getControl(page, 'button', 'Friday 16 October');
  await cell.hover();

  await page.mouse.down();
  await page.mouse.move(100, (await cell.boundingBox()).y + 28, { steps: 20 });
  await page.mouse.up();

  await expectFigure(page, 'November take-home, 0 yen');
});
