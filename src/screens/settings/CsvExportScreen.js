import { useState } from 'react';

import Button from '../../components/common/Button';
import Caption from '../../components/common/Caption';
import ListCard from '../../components/common/ListCard';
import ListRow from '../../components/common/ListRow';
import SegmentedControl from '../../components/common/SegmentedControl';
import Field from '../../components/forms/Field';
import PickerField from '../../components/forms/PickerField';
import Screen from '../../components/layout/Screen';
import TitleHeader from '../../components/layout/TitleHeader';
import PeriodCard from '../../components/pickers/PeriodCard';
import { useScopeSelection } from '../../components/pickers/useScopeSelection';
import { getYear } from '../../domain/dates';
import { selectRecords } from '../../domain/document/datedRecords';
import { buildFileName } from '../../exports/fileName';
import { buildRecordsCsv, hasCsvRows } from '../../exports/recordsCsv';
import { useAppData } from '../../hooks/useAppStore';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useOverlays } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import { PERIOD_UNIT_LABELS } from '../../presenters/labels';
import { EMPTY_PERIOD_MESSAGE } from '../../presenters/messages';
import { formatQuantity, joinCaption } from '../../utils/formatText';

export default function CsvExportScreen({ navigation }) {
  const { tw } = useTheme();
  const appData = useAppData();
  const { shareFile } = useFileSharing();
  const { showToast } = useOverlays();
  const [workplaceId, selectWorkplace] = useState(null);
  const { scope, unit, today, workplaceName, setUnit, selectPeriod, openWorkplacePicker } =
    useScopeSelection({ workplaceId, selectWorkplace });
  const treatmentCount = selectRecords(appData, 'treatments', scope).length;
  const expenseCount = selectRecords(appData, 'expenses', scope).length;
  const payItemCount = selectRecords(appData, 'payItems', scope).length;

  function exportCsv() {
    if (!hasCsvRows(appData, scope)) {
      showToast({ message: EMPTY_PERIOD_MESSAGE, isError: true });
      return;
    }
    shareFile({
      fileName: buildFileName(appData, scope, { subject: 'records', extension: 'csv' }),
      fileType: 'csv',
      createContent: () => buildRecordsCsv(appData, scope),
    });
  }

  return (
    <Screen
      header={<TitleHeader title="Export CSV" />}
      footer={<Button icon="share-outline" label="Export" onPress={exportCsv} />}
    >
      {appData.workplaces.length > 1 && (
        <PickerField label="Workplace" valueText={workplaceName} onPress={openWorkplacePicker} />
      )}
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
            payItemCount > 0 && formatQuantity(payItemCount, 'other item'),
          )}
        </Caption>
      </PeriodCard>
      <Caption>
        The file opens in a spreadsheet, with a row for each treatment, expense, fee and extra pay.
        Your notes and memos are not in it.
      </Caption>
      <ListCard>
        <ListRow
          icon="book-outline"
          title="Books for your tax return"
          caption="帳簿, freee, Money Forward or やよい"
          onPress={() => navigation.navigate('BooksExport', { period: getYear(scope.period) })}
        />
      </ListCard>
    </Screen>
  );
}
