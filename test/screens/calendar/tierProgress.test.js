import { appendWorkplace, buildAppData } from '../../builders';
import { expectText, logTreatment, renderApp } from '../support';

const SALES_STEP = {
  workplace: { tierBasis: 'sales' },
  tiers: [{ minMonthlySalesYen: 52000, bonusPct: 7 }],
  treatments: [{}],
};

test('a step by sales shows the sales that remain', async () => {
  await renderApp({ appData: buildAppData(SALES_STEP) });

  expectText('¥42,000 more sales to +7%');
});

test('hiding amounts hides the sales of a step', async () => {
  await renderApp({ appData: buildAppData(SALES_STEP), preferences: { areAmountsHidden: true } });

  expectText('¥•••• more sales to +7%');
});

test('says when the top step is reached', async () => {
  await renderApp({
    appData: buildAppData({ ...SALES_STEP, tiers: [{ minMonthlySalesYen: 10000, bonusPct: 7 }] }),
  });

  expectText('Top step reached · +7%');
});

test('the toast for reaching a step by sales names no nomination', async () => {
  await renderApp({
    appData: buildAppData({ ...SALES_STEP, tiers: [{ minMonthlySalesYen: 20000, bonusPct: 7 }] }),
  });

  await logTreatment();

  expectText('Step changed: 1 other treatment recalculated.');
});

test('names its workplace under All', async () => {
  await renderApp({ appData: appendWorkplace(buildAppData(), SALES_STEP) });

  expectText(/^ほぐし処 みどり · ¥10,000 of ¥52,000/);
});
