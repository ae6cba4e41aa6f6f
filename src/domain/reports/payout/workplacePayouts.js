import { isPayableDay } from '../../pay/days';
import { listPayPeriodDays } from '../../pay/payPeriods';
import { listScopeWorkplaces } from '../scopeWorkplaces';
import { checkPayout } from './payoutCheck';

/**
 * Splits a month's `scope` by workplace, since each pays by itself. Returns `{ workplace, scope,
 * payoutCheck }` for each, where `payoutCheck` is a result of checkPayout.
 */
export function listWorkplacePayouts(appData, scope) {
  return listScopeWorkplaces(appData, scope).map((workplace) => {
    const workplaceScope = { period: scope.period, workplaceId: workplace.id };
    return { workplace, scope: workplaceScope, payoutCheck: checkPayout(appData, workplaceScope) };
  });
}

/** Returns the entries of listWorkplacePayouts whose statement has something to show. */
export function listStatements(appData, scope) {
  return listWorkplacePayouts(appData, scope).filter(
    (entry) => entry.payoutCheck || listPayPeriodDays(appData, entry.scope).some(isPayableDay),
  );
}
