import { useActions } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatClosingDay, listPayoutChangeLines } from '../../presenters/paySettings/closingDay';
import { useFormField } from '../forms/useFormField';
import ClosingDayPicker from './ClosingDayPicker';
import PickerRow from './PickerRow';
import SettingLines from './SettingLines';
import { useDraftWorkplace } from './usePayDraft';

const LABEL = 'Closing day';

/** The closing day has no start date, so a new one first shows what it does to entered payouts. */
export default function ClosingDayRow() {
  const { previewClosingDay } = useActions();
  const workplace = useDraftWorkplace();
  const { formatYen } = useYenFormatter();
  const { showDialog } = useOverlays();
  const openPicker = usePickerSheet();
  const { value, setValue } = useFormField('closingDay');

  function confirmPayoutChanges(payoutChanges) {
    return showDialog({
      title: 'Change the closing day?',
      message:
        'It also moves the days of past statements. Once you save, these payouts will compare differently.',
      content: <SettingLines lines={listPayoutChangeLines(payoutChanges, formatYen)} />,
      confirmLabel: 'Change',
    });
  }

  async function changeClosingDay(closingDay) {
    if (closingDay === value) return;
    const payoutChanges = previewClosingDay({ workplaceId: workplace.id, closingDay });
    if (payoutChanges.length === 0 || (await confirmPayoutChanges(payoutChanges))) {
      setValue(closingDay);
    }
  }

  return (
    <PickerRow
      label={LABEL}
      japaneseTerm="締め日"
      valueText={formatClosingDay(value)}
      onPress={() => openPicker(LABEL, ClosingDayPicker, { value, onPick: changeClosingDay })}
    />
  );
}
