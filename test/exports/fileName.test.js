import { buildFileName } from '../../src/exports/fileName';
import { buildAppData, getScope } from '../builders';

const FILE = { subject: 'records', extension: 'csv' };

function buildWorkplaceFileName(name) {
  const appData = buildAppData({ workplace: { name } });
  return buildFileName(appData, getScope(appData, '2026-10'), FILE);
}

test('says when a file covers every workplace', () => {
  expect(buildFileName(buildAppData(), { period: '2026', workplaceId: null }, FILE)).toBe(
    'tedori-records-2026-all-workplaces.csv',
  );
});

test.each([
  ['Salon Hinoki', 'tedori-records-2026-10-Salon-Hinoki.csv'],
  ['髙木ルーム　①号店', 'tedori-records-2026-10-髙木ルーム-①号店.csv'],
  ['../A/B\\C:D*E?"F"<G>|', 'tedori-records-2026-10-A-B-C-D-E-F-G.csv'],
  ['[Spa] #1 100%\n\u202e❤️', 'tedori-records-2026-10-Spa-1-100.csv'],
])('keeps only the letters and digits of the name %j', (name, expectedFileName) => {
  expect(buildWorkplaceFileName(name)).toBe(expectedFileName);
});

test('numbers a workplace whose name has no letter or digit', () => {
  expect(buildWorkplaceFileName('🌸')).toBe('tedori-records-2026-10-workplace-1.csv');
});

test('stays within 255 bytes for the longest name', () => {
  const bytes = new TextEncoder().encode(buildWorkplaceFileName('𠮷'.repeat(30)));
  expect(bytes.length).toBeLessThanOrEqual(255);
});
