import { getPeriodUnit } from '../../domain/dates';
import { usePickerSheet } from '../../hooks/usePickerSheet';
import { useTheme } from '../../hooks/useTheme';
import Card from '../common/Card';
import MonthPicker from './MonthPicker';
import PeriodStepper from './PeriodStepper';

/** A card headed by a month or a year. A tap on a month's title jumps to any month. */
export default function PeriodCard({ period, today, onChange, children }) {
  const { tw } = useTheme();
  const openPicker = usePickerSheet();

  function openMonthPicker() {
    openPicker('Go to month', MonthPicker, { value: period, today, onPick: onChange });
  }

  return (
    <Card style={tw`gap-0 rounded-panel p-1.5`}>
      <PeriodStepper
        period={period}
        onChange={onChange}
        onPressTitle={getPeriodUnit(period) === 'month' ? openMonthPicker : undefined}
      />
      {children}
    </Card>
  );
}
