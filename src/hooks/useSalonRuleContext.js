import { getExampleCourse } from '../domain/payExample';
import { getCurrentPayTerms } from '../domain/payTerms';
import { useAppData, useWorkplace } from './useAppStore';
import { useYenFormatter } from './useYenFormatter';

/** Returns what a salon rule needs to describe itself. `terms` includes dayCutoffHour. */
export function useSalonRuleContext(workplaceId) {
  const appData = useAppData();
  const { dayCutoffHour = 0 } = useWorkplace(workplaceId);
  const { formatYen } = useYenFormatter();
  return {
    terms: { ...getCurrentPayTerms(appData, workplaceId), dayCutoffHour },
    course: getExampleCourse(appData, workplaceId),
    formatYen,
  };
}
