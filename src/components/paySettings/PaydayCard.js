import { BASIC_SETTINGS, PAY_CYCLE_LABELS } from '../../presenters/paySettings/basicSettings';
import Caption from '../common/Caption';
import Card from '../common/Card';
import SegmentedControl from '../common/SegmentedControl';
import { useFormField } from '../forms/useFormField';
import ClosingDayRow from './ClosingDayRow';

export default function PaydayCard() {
  const { label } = BASIC_SETTINGS.payday;
  const { value: payCycle, setValue: setPayCycle } = useFormField('payCycle');
  return (
    <Card title={label}>
      <SegmentedControl
        label={label}
        labels={PAY_CYCLE_LABELS}
        value={payCycle}
        onChange={setPayCycle}
      />
      {payCycle === 'monthly' ? (
        <ClosingDayRow />
      ) : (
        <Caption>
          日払い: each day shows the cash to hand to the salon, and its own payout check.
        </Caption>
      )}
    </Card>
  );
}
