import { getPayItemRoute } from '../payItem/getPayItemRoute';

function getDayRoute({ date, workplaceId }) {
  return { name: 'DayDetail', params: { date, workplaceId } };
}

const ROUTE_GETTERS = {
  treatment: ({ id }) => ({
    name: 'TreatmentForm',
    params: { treatmentId: id, shouldGoBack: true },
  }),
  supplement: getDayRoute,
  otherIncome: (payItem) => getPayItemRoute(payItem, { shouldGoBack: true }),
  expense: ({ id }) => ({ name: 'ExpenseForm', params: { expenseId: id, shouldGoBack: true } }),
  dayFee: getDayRoute,
  salonCharge: (payItem) => getPayItemRoute(payItem, { shouldGoBack: true }),
  payout: ({ period, workplaceId }) => ({ name: 'PayoutForm', params: { period, workplaceId } }),
  shift: getDayRoute,
};

/** Returns the `{ name, params }` of an entry's form, or of its day when it has no form. */
export function getEntryRoute({ type, record }) {
  return ROUTE_GETTERS[type](record);
}
