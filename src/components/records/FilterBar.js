import { memo } from 'react';
import { ScrollView } from 'react-native';

import { listWorkplaces } from '../../domain/edits/workplaces';
import { useAppData, useToday, useWorkplace } from '../../hooks/useAppStore';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import { useTheme } from '../../hooks/useTheme';
import { ALL_WORKPLACES_LABEL } from '../../presenters/labels';
import { formatKindFilter, formatPeriodFilter } from '../../presenters/records/recordFilters';
import FilterChip from '../common/FilterChip';
import WorkplacePicker from '../pickers/WorkplacePicker';
import KindFilterPicker from './KindFilterPicker';
import PeriodFilterPicker from './PeriodFilterPicker';

function FilterBar({ filter, onChange }) {
  const { tw } = useTheme();
  const openPicker = usePickerSheet();
  const today = useToday();
  const workplaces = listWorkplaces(useAppData());
  const workplace = useWorkplace(filter.workplaceId);

  function openPeriodPicker() {
    openPicker('Period', PeriodFilterPicker, {
      value: filter.period,
      today,
      onPick: (period) => onChange({ ...filter, period }),
    });
  }

  function openWorkplacePicker() {
    openPicker('Workplace', WorkplacePicker, {
      workplaces,
      value: filter.workplaceId ?? null,
      hasAllChoice: true,
      onPick: (workplaceId) => onChange({ ...filter, workplaceId }),
    });
  }

  function openKindPicker() {
    openPicker('Kind of record', KindFilterPicker, {
      value: filter,
      onPick: ({ kind, category }) => onChange({ ...filter, kind, category }),
    });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`shrink-0 grow-0`}
      contentContainerStyle={tw`items-center gap-1.5 px-4 pb-2 pt-3`}
    >
      <FilterChip
        label="Period"
        value={formatPeriodFilter(filter.period)}
        isActive={Boolean(filter.period)}
        onPress={openPeriodPicker}
      />
      {workplaces.length > 1 && (
        <FilterChip
          label="Workplace"
          value={workplace?.name ?? ALL_WORKPLACES_LABEL}
          isActive={Boolean(workplace)}
          onPress={openWorkplacePicker}
        />
      )}
      <FilterChip
        label="Kind"
        value={formatKindFilter(filter)}
        isActive={Boolean(filter.kind || filter.category)}
        onPress={openKindPicker}
      />
    </ScrollView>
  );
}

export default memo(FilterBar);
