import { getCurrentPayTerms } from '../../domain/pay/payTerms';
import { getExampleCourse } from '../../domain/reports/payExample';
import { getDayCutoffHour } from '../../domain/times';
import { useAppData, useWorkplace } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';

/** Returns what a salon rule needs to describe itself. `terms` includes dayCutoffHour. */
export function useSalonRuleContext(workplaceId) {
  const appData = useAppData();
  const dayCutoffHour = getDayCutoffHour(useWorkplace(workplaceId));
  const { formatYen } = useYenFormatter();
  return {
    terms: { ...getCurrentPayTerms(appData, workplaceId), dayCutoffHour },
    course: getExampleCourse(appData, workplaceId),
    formatYen,
  };
}
