import { buildAppData } from '../builders';
import { getControl, pressButtons } from './support/actions';
import { openApp } from './support/openApp';
import { openWorkplaceEditor, TODAY_CELL } from './support/routes';
import { expect, test } from './support/test';

/** Stops the page's clock between the taps, so that a slow machine cannot stretch the interval. */
async function doubleTapButton(page, name) {
  const button = getControl(page, 'button', name);
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const tapCenter = () => page.touchscreen.tap(x + width / 2, y + height / 2);

  // Only just ahead, so that no toast times out on the way.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  await tapCenter();
  await page.clock.runFor(120);
  await tapCenter();
  await page.clock.runFor(500);
}

test('a double tap on “+ Treatment” does not save the form that it opens', async ({ page }) => {
  await openApp(page, { appData: buildAppData() });
  await pressButtons(page, TODAY_CELL);

  await doubleTapButton(page, 'Add treatment');

  await expect(getControl(page, 'heading', 'New treatment')).toBeVisible();
});

test('a double tap removes one step', async ({ page }) => {
  const tiers = [10, 20].map((minMonthlyNominations) => ({ minMonthlyNominations, bonusPct: 5 }));
  await openApp(page, { appData: buildAppData({ tiers }) });
  await openWorkplaceEditor(page);

  await doubleTapButton(page, 'Remove step 1');

  await expect(getControl(page, 'textbox', 'Step 1 from')).toHaveValue('20');
});

test('a double tap on Undo on a day of five adds nothing', async ({ page }) => {
  const treatments = [10, 12, 14, 16, 18].map((hour) => ({ startTime: `${hour}:00` }));
  await openApp(page, { appData: buildAppData({ treatments }) });
  await pressButtons(page, TODAY_CELL, /^10:00/, 'Delete treatment', 'Delete');

  await doubleTapButton(page, 'Undo');

  await expect(getControl(page, 'heading', '5 treatments')).toBeVisible();
});

test('a double tap on Date leaves its picker open', async ({ page }) => {
  await openApp(page, { appData: buildAppData() });
  await pressButtons(page, 'Add treatment');

  await doubleTapButton(page, /^Date,/);

  await expect(getControl(page, 'radio', 'Friday 23 October')).toBeChecked();
});

test('a double tap on Yesterday does not pick the course that moves up', async ({ page }) => {
  const appData = buildAppData({ courses: [{}, { name: 'Long 90' }] });
  await openApp(page, { appData, now: new Date('2026-10-24T02:00:00+09:00') });
  await pressButtons(page, 'Add treatment');

  await doubleTapButton(page, 'Yesterday');

  await expect(getControl(page, 'radio', /^Standard 60/)).toBeChecked();
});
