import { useState } from 'react';

import { getPeriodUnit, getYear } from '../../domain/dates';
import { listWorkplaces } from '../../domain/edits/workplaces';
import { useAppData, useWorkplace } from '../../hooks/useAppStore';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import { useScopeToday } from '../../hooks/useWorkplaceFilter';
import { ALL_WORKPLACES_LABEL } from '../../presenters/labels';
import { useSelectedMonth } from './useSelectedMonth';
import WorkplacePicker from './WorkplacePicker';

/** Adds the choice of a month or a year to the caller's choice of a workplace, which is null for all. */
export function useScopeSelection({ workplaceId, selectWorkplace }) {
  const appData = useAppData();
  const openPicker = usePickerSheet();
  const workplaceName = useWorkplace(workplaceId)?.name ?? ALL_WORKPLACES_LABEL;
  const today = useScopeToday(workplaceId);
  const [unit, setUnit] = useState('month');
  const [month, selectMonth] = useSelectedMonth(today);
  const scope = { period: unit === 'year' ? getYear(month) : month, workplaceId };

  function selectPeriod(period) {
    const nextUnit = getPeriodUnit(period);
    setUnit(nextUnit);
    selectMonth(nextUnit === 'year' ? month.replace(getYear(month), period) : period);
  }

  function openWorkplacePicker() {
    openPicker('Workplace', WorkplacePicker, {
      workplaces: listWorkplaces(appData),
      value: workplaceId,
      hasAllChoice: true,
      onPick: selectWorkplace,
    });
  }

  return { scope, unit, today, workplaceName, setUnit, selectPeriod, openWorkplacePicker };
}
