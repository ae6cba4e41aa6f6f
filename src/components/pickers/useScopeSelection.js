import { useState } from 'react';

import { getPeriodUnit, getYear } from '../../domain/dates';
import { getActiveWorkplace, listWorkplaces } from '../../domain/edits/workplaces';
import { useToday } from '../../hooks/useAppStore';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { findById } from '../../utils/arrays';
import WorkplacePicker from './WorkplacePicker';

/** The choice of a month or a year, and of one workplace or all. It starts on the active workplace. */
export function useScopeSelection(appData) {
  const openPicker = usePickerSheet();
  const [unit, setUnit] = useState('month');
  // null selects all. An id that is unset or deleted follows the active workplace.
  const [selectedWorkplaceId, setSelectedWorkplaceId] = useState();

  const workplaces = listWorkplaces(appData);
  const workplace = findById(workplaces, selectedWorkplaceId) ?? getActiveWorkplace(appData);
  const isAll = selectedWorkplaceId === null;
  const today = useToday(workplace);
  const [month, selectMonth] = useSelectedMonth(today);
  const scope = {
    period: unit === 'year' ? getYear(month) : month,
    workplaceId: isAll ? null : workplace.id,
  };

  function selectPeriod(period) {
    const nextUnit = getPeriodUnit(period);
    setUnit(nextUnit);
    selectMonth(nextUnit === 'year' ? month.replace(getYear(month), period) : period);
  }

  function openWorkplacePicker() {
    openPicker('Workplace', WorkplacePicker, {
      workplaces,
      value: scope.workplaceId,
      hasAllChoice: true,
      onPick: setSelectedWorkplaceId,
    });
  }

  const workplaceName = isAll ? 'All' : workplace.name;
  return { scope, unit, today, workplaceName, setUnit, selectPeriod, openWorkplacePicker };
}
