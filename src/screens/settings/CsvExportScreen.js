import { useState } from 'react';

import Button from '../../components/common/Button';
import Caption from '../../components/common/Caption';
import SegmentedControl from '../../components/common/SegmentedControl';
import Field from '../../components/forms/Field';
import PickerField from '../../components/forms/PickerField';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import PeriodCard from '../../components/pickers/PeriodCard';
import { useScopeSelection } from '../../components/pickers/useScopeSelection';
import { listDays } from '../../domain/pay/days';
import { buildRecordsCsv } from '../../exports/recordsCsv';
import { useAppData } from '../../hooks/useAppStore';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useOverlays } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import { PERIOD_UNIT_LABELS } from '../../presenters/labels';
import { EMPTY_PERIOD_MESSAGE } from '../../presenters/messages';
import { sumBy } from '../../utils/arrays';
import { formatQuantity, joinCaption } from '../../utils/formatText';

export default function CsvExportScreen() {
  const { tw } = useTheme();
  const appData = useAppData();
  const { shareFile } = useFileSharing();
  const { showToast } = useOverlays();
  const [workplaceId, selectWorkplace] = useState(null);
  const { scope, unit, today, workplaceName, setUnit, selectPeriod, openWorkplacePicker } =
    useScopeSelection({ workplaceId, selectWorkplace });
  const days = listDays(appData, scope);
  const treatmentCount = sumBy(days, (day) => day.treatments.length);
  const expenseCount = sumBy(days, (day) => day.expenses.length);

  function exportCsv() {
    if (days.length === 0) {
      showToast({ message: EMPTY_PERIOD_MESSAGE, isError: true });
      return;
    }
    shareFile({
      fileName: `tedori-records-${scope.period}.csv`,
      fileType: 'csv',
      createContent: () => buildRecordsCsv(appData, scope),
    });
  }

  return (
    <Screen
      header={<TitleHeader title="Export CSV" />}
      footer={<Button icon="share-outline" label="Export" onPress={exportCsv} />}
    >
      <PickerField label="Workplace" valueText={workplaceName} onPress={openWorkplacePicker} />
      <Field label="Period">
        <SegmentedControl
          label="Period"
          labels={PERIOD_UNIT_LABELS}
          value={unit}
          onChange={setUnit}
        />
      </Field>
      <PeriodCard period={scope.period} today={today} onChange={selectPeriod}>
        <Caption style={tw`pb-2 text-center`}>
          {joinCaption(
            formatQuantity(treatmentCount, 'treatment'),
            formatQuantity(expenseCount, 'expense'),
          )}
        </Caption>
      </PeriodCard>
      <Caption>
        The file has one row for each treatment and expense, and opens in a spreadsheet. Your notes
        and memos are not in it.
      </Caption>
    </Screen>
  );
}
