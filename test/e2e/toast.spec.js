import { buildAppData } from '../builders';
import { getControl, pressButtons } from './support/actions';
import { openApp } from './support/openApp';
import { TODAY_CELL } from './support/routes';
import { expect, test } from './support/test';

/** Taps where Undo was, over a treatment's row, `delayMs` after its toast has timed out. */
async function tapAfterUndoExpires(page, delayMs) {
  await openApp(page, { appData: buildAppData({ treatments: Array(12).fill({}) }) });
  await pressButtons(page, TODAY_CELL, /^Add Standard 60/);
  const undoButton = getControl(page, 'button', 'Undo');
  await undoButton.tap({ trial: true });
  const { x, y, width, height } = await undoButton.boundingBox();

  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  while (await undoButton.isVisible()) await page.clock.runFor(200);
  await page.clock.runFor(delayMs);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(500);
}

test('a tap just after Undo has gone does not reach the row beneath it', async ({ page }) => {
  await tapAfterUndoExpires(page, 0);

  await expect(getControl(page, 'heading', '13 treatments')).toBeVisible();
});

test('a tap a second after Undo has gone reaches the row beneath it', async ({ page }) => {
  await tapAfterUndoExpires(page, 1000);

  await expect(getControl(page, 'button', 'Delete treatment')).toBeVisible();
});
