import { createRange } from '../../src/utils/arrays';
import { buildAppData } from '../builders';
import { expectFigure, fillFields, getControl, pressButtons } from './support/actions';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

const FARES = createRange(1, 80).map((number) => ({ memo: `Fare ${number}` }));

async function openRecords(page, description) {
  await openApp(page, { appData: buildAppData(description) });
  await pressButtons(page, 'Search records');
}

test('the list keeps its scroll position after an edit', async ({ page }) => {
  await openRecords(page, { expenses: FARES });
  const row = getControl(page, 'button', /Fare 65,/);
  await row.scrollIntoViewIfNeeded();
  const expectedBox = await row.boundingBox();

  await row.dispatchEvent('click');
  await fillFields(page, { Amount: '640' });
  await pressButtons(page, 'Save');

  await expect(row).toContainText('−¥640');
  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('a new query starts at the top of the list', async ({ page }) => {
  await openRecords(page, { expenses: FARES });
  await getControl(page, 'button', /Fare 65,/).scrollIntoViewIfNeeded();

  await fillFields(page, { Search: 'fare' });

  await expect(getControl(page, 'button', /Fare 80,/)).toBeInViewport();
});

test('an IME composition continues while the results change', async ({ page }) => {
  await openRecords(page, { treatments: [{ note: '肩こり' }, {}] });
  await expect(getControl(page, 'textbox', 'Search')).toBeFocused();
  const session = await page.context().newCDPSession(page);

  await session.send('Input.imeSetComposition', {
    text: 'かた',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await getControl(page, 'heading', 'Nothing found for “かた”').waitFor();
  await session.send('Input.insertText', { text: '肩' });

  await expectFigure(page, '1 treatment, 5,000 yen');
});

test('Clear search empties the input', async ({ page }) => {
  await openRecords(page, { treatments: [{}] });
  await fillFields(page, { Search: 'oil' });

  await pressButtons(page, 'Clear search');

  await expect(getControl(page, 'textbox', 'Search')).toHaveValue('');
});
