// A scene is captured to the end of its list, so each of these keeps the list short or covers it.
import { fillFields, pressButtons, selectRadio } from '../../../../test/e2e/support/actions';

async function searchRecords(page, query) {
  await pressButtons(page, 'Search records');
  await fillFields(page, { Search: query });
}

export const SEARCH_SCENES = {
  'records-expenses': async (page) => {
    await pressButtons(page, 'Search records', /^Period, /);
    await selectRadio(page, 'October 2026');
    await pressButtons(page, /^Kind, /);
    await selectRadio(page, 'All expenses');
  },
  'records-period': (page) => pressButtons(page, 'Search records', /^Period, /),
  'records-kind': (page) => pressButtons(page, 'Search records', /^Kind, /),
  'records-no-match': async (page) => {
    await searchRecords(page, 'ヘッドスパ 割引');
    await pressButtons(page, /^Period, /);
    await selectRadio(page, 'All of 2026');
  },
};
