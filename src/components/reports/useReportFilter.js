import { useState } from 'react';

import { listUnarchivedWorkplaces } from '../../domain/edits/workplaces';
import { useAppData } from '../../hooks/useAppStore';
import { useWorkplaceFilter } from '../../hooks/useWorkplaceFilter';
import { findById } from '../../utils/arrays';

/** The calendar offers neither an archived workplace, nor All beside a sole workplace. */
function isReportOnly(appData, workplaceId) {
  if (workplaceId === null) return listUnarchivedWorkplaces(appData).length === 1;
  return findById(appData.workplaces, workplaceId)?.archived === true;
}

/** The calendar's workplace filter, plus the choices that only Reports has. Those are not shared. */
export function useReportFilter() {
  const appData = useAppData();
  const sharedFilter = useWorkplaceFilter();
  const [reportOnlyId, setReportOnlyId] = useState();

  function selectWorkplace(workplaceId) {
    const isShared = !isReportOnly(appData, workplaceId);
    setReportOnlyId(isShared ? undefined : workplaceId);
    if (isShared) sharedFilter.selectWorkplace(workplaceId);
  }

  const workplaceId = isReportOnly(appData, reportOnlyId) ? reportOnlyId : sharedFilter.workplaceId;
  return { workplaceId, selectWorkplace };
}
