// A profile holds a sample workplace's settings and the distributions of its records. Weights follow
// the order of the template's courses and of CUSTOMER_TYPES.

/** Daily pay, with many salon rules and some shifts past midnight. */
export const HINOKI_PROFILE = {
  name: 'Salon Hinoki',
  template: 'mensEsthetic',
  getPayFields: (yearsAgo) => ({
    rateFreePct: 50,
    rateNominatedPct: 55 - yearsAgo / 2,
    rateRegularPct: 60 - yearsAgo / 2,
    withholdingOn: true,
    payCycle: 'daily',
    regularFeeYen: 2000,
    extensionPriceYen: 6000,
    discountPolicy: 'split',
    dailyGuaranteeYen: 10000,
    dailyAllowanceYen: 500,
    salonFeePerTreatmentYen: 500,
    salonFeeDailyCapYen: 1500,
  }),
  fixedPayByCourseName: { 'Long 150': { free: 12500, nominated: 13500, regular: 15000 } },
  shiftStartTimes: ['12:00', '13:00', '13:00', '15:00', '19:00', '20:00'],
  breakMinutes: [30, 30, 60],
  courseWeights: [5, 10, 3, 2],
  customerTypeWeights: [7, 6, 7],
  optionProbability: 0.22,
  extensionProbability: 0.1,
  discountProbability: 0.08,
  adjustmentProbability: 0.04,
  cardProbability: 0.25,
};

/** Monthly pay by the hour, with no salon rule. */
export const MIDORI_PROFILE = {
  name: 'ほぐし処 みどり',
  template: 'relaxation',
  getPayFields: (yearsAgo) => ({ payMethod: 'hourly', hourlyRateYen: 2400 - 60 * yearsAgo }),
  fixedPayByCourseName: {},
  shiftStartTimes: ['10:00', '10:00', '11:00', '13:00'],
  breakMinutes: [10, 15, 30],
  courseWeights: [2, 10, 4, 1, 3],
  customerTypeWeights: [13, 4, 3],
  optionProbability: 0.12,
  extensionProbability: 0.1,
  discountProbability: 0,
  adjustmentProbability: 0,
  cardProbability: 0,
};
