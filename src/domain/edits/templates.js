// Starting points for a new workplace. Prices follow public salon menus and job advertisements where
// those exist, and are estimates elsewhere.
const COMMON_PAY_FIELDS = {
  payMethod: 'salesShare',
  hourlyRateYen: 2400,
  nominationFeeSharePct: 100,
  withholdingOn: false,
  withholdingPct: 10.21,
};

export const TEMPLATES = {
  mensEsthetic: {
    payFields: {
      ...COMMON_PAY_FIELDS,
      rateFreePct: 50,
      rateNominatedPct: 50,
      rateRegularPct: 60,
      nominationFeeYen: 1000,
    },
    dayCutoffHour: 6,
    courses: [
      { name: 'Standard 60', minutes: 60, priceYen: 12000 },
      { name: 'Standard 90', minutes: 90, priceYen: 16000 },
      { name: 'Long 120', minutes: 120, priceYen: 20000 },
      { name: 'Long 150', minutes: 150, priceYen: 24000 },
    ],
    options: [
      { name: 'Lymph care', priceYen: 2000, sharePct: 100 },
      { name: 'Extra oil', priceYen: 2000, sharePct: 100 },
      { name: 'Hot stone', priceYen: 2000, sharePct: 100 },
    ],
  },
  relaxation: {
    payFields: {
      ...COMMON_PAY_FIELDS,
      rateFreePct: 50,
      rateNominatedPct: 50,
      rateRegularPct: 50,
      nominationFeeYen: 300,
    },
    dayCutoffHour: 0,
    courses: [
      { name: 'Body 30', minutes: 30, priceYen: 2400 },
      { name: 'Body 60', minutes: 60, priceYen: 3980 },
      { name: 'Body 90', minutes: 90, priceYen: 5980 },
      { name: 'Body 120', minutes: 120, priceYen: 7960 },
      { name: 'Foot 30', minutes: 30, priceYen: 2800 },
    ],
    options: [
      { name: 'Head', priceYen: 1000, sharePct: 50 },
      { name: 'Hand', priceYen: 1000, sharePct: 50 },
    ],
  },
  aroma: {
    payFields: {
      ...COMMON_PAY_FIELDS,
      rateFreePct: 45,
      rateNominatedPct: 45,
      rateRegularPct: 50,
      nominationFeeYen: 550,
    },
    dayCutoffHour: 0,
    courses: [
      { name: 'Aroma 60', minutes: 60, priceYen: 7700 },
      { name: 'Aroma 90', minutes: 90, priceYen: 11000 },
      { name: 'Aroma 120', minutes: 120, priceYen: 14300 },
    ],
    options: [
      { name: 'Head spa', priceYen: 1650, sharePct: 50 },
      { name: 'Foot bath', priceYen: 1650, sharePct: 50 },
    ],
  },
  custom: {
    payFields: {
      ...COMMON_PAY_FIELDS,
      rateFreePct: 50,
      rateNominatedPct: 50,
      rateRegularPct: 50,
      nominationFeeYen: 0,
    },
    dayCutoffHour: 0,
    courses: [{ name: 'Standard 60', minutes: 60, priceYen: 6000 }],
    options: [],
  },
};
