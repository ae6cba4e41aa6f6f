import { createEmptyAppData } from '../../../src/domain/document/appData';
import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { SALON_RULE_DEFAULTS } from '../../../src/domain/document/schemas/payFields';
import { addWorkplace } from '../../../src/domain/edits/workplaces';
import { getCurrentPayTerms } from '../../../src/domain/pay/payTerms';
import { createContext } from '../../builders';

const EXPECTED_TEMPLATES = [
  {
    template: 'mensEsthetic',
    ratesPct: [50, 50, 60],
    nominationFeeYen: 1000,
    dayCutoffHour: 6,
    courses: [
      ['Standard 60', 60, 12000],
      ['Standard 90', 90, 16000],
      ['Long 120', 120, 20000],
      ['Long 150', 150, 24000],
    ],
    options: [
      ['Lymph care', 2000, 100],
      ['Extra oil', 2000, 100],
      ['Hot stone', 2000, 100],
    ],
  },
  {
    template: 'relaxation',
    ratesPct: [50, 50, 50],
    nominationFeeYen: 300,
    dayCutoffHour: 0,
    courses: [
      ['Body 30', 30, 2400],
      ['Body 60', 60, 3980],
      ['Body 90', 90, 5980],
      ['Body 120', 120, 7960],
      ['Foot 30', 30, 2800],
    ],
    options: [
      ['Head', 1000, 50],
      ['Hand', 1000, 50],
    ],
  },
  {
    template: 'aroma',
    ratesPct: [45, 45, 50],
    nominationFeeYen: 550,
    dayCutoffHour: 0,
    courses: [
      ['Aroma 60', 60, 7700],
      ['Aroma 90', 90, 11000],
      ['Aroma 120', 120, 14300],
    ],
    options: [
      ['Head spa', 1650, 50],
      ['Foot bath', 1650, 50],
    ],
  },
  {
    template: 'custom',
    ratesPct: [50, 50, 50],
    nominationFeeYen: 0,
    dayCutoffHour: 0,
    courses: [['Standard 60', 60, 6000]],
    options: [],
  },
];

describe.each(EXPECTED_TEMPLATES)('a new $template workplace', (expected) => {
  const request = { template: expected.template, name: 'Salon Hinoki' };
  const appData = addWorkplace(createEmptyAppData(), request, createContext());
  const [workplace] = appData.workplaces;

  test('has the rates of its template, with no tier, withholding or salon rule', () => {
    const [rateFreePct, rateNominatedPct, rateRegularPct] = expected.ratesPct;
    expect(getCurrentPayTerms(appData, workplace.id)).toEqual({
      workplaceId: workplace.id,
      payMethod: 'salesShare',
      hourlyRateYen: 2400,
      rateFreePct,
      rateNominatedPct,
      rateRegularPct,
      nominationFeeYen: expected.nominationFeeYen,
      nominationFeeSharePct: 100,
      withholdingOn: false,
      withholdingPct: 10.21,
      tiers: [],
      fixedPayByCourseId: Object.fromEntries(appData.courses.map(({ id }) => [id, null])),
      ...SALON_RULE_DEFAULTS,
    });
  });

  test('has the courses of its template', () => {
    const courses = appData.courses.map(({ name, minutes, priceYen }) => [name, minutes, priceYen]);
    expect(courses).toEqual(expected.courses);
  });

  test('has the options of its template', () => {
    const options = appData.options.map(({ name, priceYen, sharePct }) => [
      name,
      priceYen,
      sharePct,
    ]);
    expect(options).toEqual(expected.options);
  });

  test('has the dayCutoffHour of its template', () => {
    expect(workplace.dayCutoffHour).toBe(expected.dayCutoffHour);
  });

  test('has unreviewed rates', () => {
    expect(workplace.hasReviewedRates).toBe(false);
  });

  test('makes a valid backup', () => {
    expect(parseBackup(serializeBackup(appData))).toEqual(appData);
  });
});
