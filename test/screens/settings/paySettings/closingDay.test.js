import {
  expectLabels,
  expectNoLabel,
  listLabels,
  loadStoredAppData,
  pressButtons,
  renderWorkplaceEditor,
  selectRadio,
} from '../../support';

async function pickClosingDay(label) {
  await pressButtons(/^Closing day, /);
  await selectRadio(label);
}

test.each([
  [null, '15th', 15],
  [20, 'Month end', null],
])(
  'a closingDay of %p is changed to "%s" without a question',
  async (closingDay, label, expected) => {
    const services = await renderWorkplaceEditor({ workplace: { closingDay }, treatments: [{}] });

    await pickClosingDay(label);
    await pressButtons('Save changes');

    expect((await loadStoredAppData(services)).workplaces[0].closingDay).toBe(expected);
  },
);

test('daily pay has no closing day', async () => {
  await renderWorkplaceEditor();

  await selectRadio('Daily');

  expectNoLabel(/^Closing day/);
});

describe('with entered payouts', () => {
  beforeEach(async () => {
    await renderWorkplaceEditor({
      treatments: [{ date: '2026-07-10' }, { date: '2026-08-20' }, { date: '2026-09-10' }],
      payouts: ['2026-07', '2026-08', '2026-09'].map((period) => ({ period, receivedYen: 5000 })),
    });
    await pickClosingDay('15th');
  });

  test('a new closing day first lists those whose difference would change', () => {
    expect(listLabels(/, from /)).toEqual([
      'August 2026, from Matches to ¥5,000 over',
      'September 2026, from Matches to ¥5,000 short',
    ]);
  });

  test.each([
    ['Change', 'Closing day, 15th'],
    ['Cancel', 'Closing day, Month end'],
  ])('%s leaves the draft with "%s"', async (buttonName, expectedLabel) => {
    await pressButtons(buttonName);

    expectLabels(expectedLabel);
  });
});
