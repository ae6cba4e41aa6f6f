import Papa from 'papaparse';

import { archiveWorkplace } from '../../src/domain/edits/workplaces';
import { buildRecordsCsv } from '../../src/exports/recordsCsv';
import { sumBy } from '../../src/utils/arrays';
import { appendWorkplace, buildAppData, getScope } from '../builders';
import { REFERENCE_FIXTURES } from '../fixtures/referenceFixtures';

const ALL_IN_OCTOBER = { period: '2026-10', workplaceId: null };

function buildOctoberCsv(description) {
  return buildRecordsCsv(buildAppData(description), ALL_IN_OCTOBER);
}

function listRecordLines(csv) {
  return csv.split('\r\n').slice(1);
}

function listColumn(csv, columnName) {
  return Papa.parse(csv, { header: true }).data.map((row) => row[columnName]);
}

describe('format', () => {
  test('has one BOM, the nine columns, CRLF line ends and bare integers', () => {
    expect(buildOctoberCsv({ treatments: [{}] })).toBe(
      '\uFEFFdate,workplace,type,course,customer type,options,sales,commission,expense\r\n' +
        '2026-10-23,Salon Hinoki,treatment,Standard 60,Walk-in,,10000,5000,',
    );
  });

  test.each([
    ['もみほぐし６０分🌿', 'もみほぐし６０分🌿'],
    ['Oil, 60', '"Oil, 60"'],
    ['The "Long"', '"The ""Long"""'],
    ['Two\nlines', '"Two\nlines"'],
  ])('writes the name %j as %j', (name, expectedCell) => {
    expect(buildOctoberCsv({ courses: [{ name }], treatments: [{}] })).toContain(
      `,treatment,${expectedCell},Walk-in,`,
    );
  });

  test.each(['=1+1', '+81', '-30 min', '@home', '＝1+1', '=A1\n+A2'])(
    'keeps the name %j as text in a spreadsheet',
    (name) => {
      const csv = buildOctoberCsv({
        workplace: { name },
        courses: [{ name }],
        options: [{ name }],
        treatments: [{ optionNames: [name] }],
      });
      const cells = ['workplace', 'course', 'options'].flatMap((columnName) =>
        listColumn(csv, columnName),
      );
      expect(cells).toEqual([`'${name}`, `'${name}`, `'${name}`]);
    },
  );
});

describe('rows', () => {
  test('a treatment has its options in one cell, and no note', () => {
    const csv = buildOctoberCsv({
      options: [{ name: 'Head' }, { name: 'Hand' }],
      treatments: [{ customerType: 'regular', optionNames: ['Head', 'Hand'], note: 'Private' }],
    });
    expect(listRecordLines(csv)).toEqual([
      '2026-10-23,Salon Hinoki,treatment,Standard 60,Regular,Head; Hand,12000,8000,',
    ]);
  });

  test('an expense has its category in the course column', () => {
    const csv = buildOctoberCsv({ expenses: [{ category: 'supplies', amountYen: 2480 }] });
    expect(listRecordLines(csv)).toEqual(['2026-10-23,Salon Hinoki,expense,Supplies,,,,,2480']);
  });

  test('each per-day rule has a row after the treatments', () => {
    const workplace = { dailyGuaranteeYen: 8000, dailyAllowanceYen: 500, salonFeePerDayYen: 1000 };
    expect(listRecordLines(buildOctoberCsv({ workplace, treatments: [{}] })).slice(1)).toEqual([
      '2026-10-23,Salon Hinoki,guarantee,,,,,3000,',
      '2026-10-23,Salon Hinoki,allowance,,,,,500,',
      '2026-10-23,Salon Hinoki,salon fee,,,,,,1000',
    ]);
  });

  test('an expense has only the part that was used for work', () => {
    const csv = buildOctoberCsv({ expenses: [{ amountYen: 8000, businessUsePct: 40 }] });
    expect(listColumn(csv, 'expense')).toEqual(['3200']);
  });

  test('each pay item has a row', () => {
    const payItems = [{ amountYen: 20000 }, { kind: 'salonCharge', amountYen: 3000 }];
    expect(listRecordLines(buildOctoberCsv({ payItems }))).toEqual([
      '2026-10-23,Salon Hinoki,other pay,,,,,20000,',
      '2026-10-23,Salon Hinoki,salon charge,,,,,,3000',
    ]);
  });

  test('rounding down is a negative number, not text', () => {
    const workplace = { rateFreePct: 52.5, payCycle: 'daily', roundingUnitYen: 1000 };
    expect(listRecordLines(buildOctoberCsv({ workplace, treatments: [{}] })).slice(1)).toEqual([
      '2026-10-23,Salon Hinoki,rounding,,,,,-250,',
    ]);
  });

  test('are ordered by date, then by shift time, with expenses last', () => {
    const csv = buildOctoberCsv({
      workplace: { dayCutoffHour: 6 },
      courses: [{ name: 'Next day' }, { name: 'Night' }, { name: 'Evening' }],
      treatments: [
        { date: '2026-10-02', startTime: '10:00', courseName: 'Next day' },
        { date: '2026-10-01', startTime: '02:00', courseName: 'Night' },
        { date: '2026-10-01', startTime: '20:00', courseName: 'Evening' },
      ],
      expenses: [{ date: '2026-10-01' }],
    });
    expect(listColumn(csv, 'course')).toEqual(['Evening', 'Night', 'Transport', 'Next day']);
  });
});

describe('scope', () => {
  const appData = appendWorkplace(
    buildAppData({ treatments: [{ startTime: '18:00' }, { date: '2026-01-01' }] }),
    { treatments: [{ startTime: '10:00' }] },
  );

  test('all workplaces, archived ones too, are merged in time order', () => {
    const csv = buildRecordsCsv(
      archiveWorkplace(appData, appData.workplaces[1].id),
      ALL_IN_OCTOBER,
    );
    expect(listColumn(csv, 'workplace')).toEqual(['ほぐし処 みどり', 'Salon Hinoki']);
  });

  test('a year at one workplace has only its rows', () => {
    const csv = buildRecordsCsv(appData, getScope(appData, '2026'));
    expect(listColumn(csv, 'date')).toEqual(['2026-01-01', '2026-10-23']);
  });

  test('an empty period gives null', () => {
    expect(buildRecordsCsv(appData, getScope(appData, '2026-09'))).toBeNull();
  });
});

describe.each(REFERENCE_FIXTURES)('the columns of $name', ({ appData, cases }) => {
  const casesWithRecords = cases.filter(({ totals }) => totals.treatmentCount > 0);

  test.each(casesWithRecords)(
    'add up to the totals for $period at workplace $workplaceId',
    ({ totals, ...scope }) => {
      const {
        salesYen,
        commissionYen,
        incomeYen = commissionYen,
        expensesYen,
        salonFeeYen = 0,
      } = totals;
      const csv = buildRecordsCsv(appData, scope);
      const sums = ['sales', 'commission', 'expense'].map((columnName) =>
        sumBy(listColumn(csv, columnName), Number),
      );
      expect(sums).toEqual([salesYen, incomeYen, expensesYen + salonFeeYen]);
    },
  );
});
