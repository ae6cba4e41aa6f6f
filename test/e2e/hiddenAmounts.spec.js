import { createTypicalAppData } from '../../dev/screenshots/scenes/sceneData';
import { SCREEN_SCENES } from '../../dev/screenshots/scenes/screenScenes';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

// '¥500', '500 yen', '25k', and a grouped number that does not count treatments or hours.
const AMOUNT_PATTERN = /¥\s*\d[\d,]*|\d+ yen|\d[kM]\b|\d,\d{3}\b(?! treatments| h\b)/g;

/** Returns the amounts in the page's text, accessibility labels and yen inputs. */
async function findAmounts(page) {
  await page.getByRole('button').first().waitFor();
  const texts = await page.evaluate(() => [
    ...[...document.querySelectorAll('#root *')].flatMap((element) => [
      element.getAttribute('aria-label'),
      element.children.length === 0 ? element.textContent : null,
    ]),
    ...[...document.querySelectorAll('input')].map(
      (input) => input.previousSibling?.textContent + input.value,
    ),
  ]);
  return texts.join('|').match(AMOUNT_PATTERN) ?? [];
}

test('finds amounts while they are shown', async ({ page }) => {
  await openApp(page, { appData: createTypicalAppData() });

  await SCREEN_SCENES['workplace-editor'](page);

  expect(await findAmounts(page)).toEqual(expect.arrayContaining(['¥1,000', '¥7,600']));
});

for (const [name, runSteps] of Object.entries(SCREEN_SCENES)) {
  test(`${name} shows no amount while amounts are hidden`, async ({ page }) => {
    await openApp(page, {
      appData: createTypicalAppData(),
      preferences: { areAmountsHidden: true },
    });

    await runSteps(page);
    // An input shows what is being typed into it.
    await page.evaluate(() => document.activeElement.blur());

    expect(await findAmounts(page)).toEqual([]);
  });
}
