import { listActiveMenuItems } from '../../domain/edits/menu';
import { getPayScheme, listFixedPayCourses } from '../../domain/pay/payScheme';
import { useAppData } from '../../hooks/useAppStore';
import { PAY_SCHEME_SETTING } from '../../presenters/paySettings/basicSettings';
import { formatFixedPayExceptions } from '../../presenters/paySettings/payTabText';
import Card from '../common/Card';
import Notice from '../common/Notice';
import SegmentedControl from '../common/SegmentedControl';
import TextField from '../forms/TextField';
import { useFormField } from '../forms/useFormField';
import FixedPayTable from './FixedPayTable';
import RateFields from './RateFields';
import { useDraftWorkplace } from './usePayDraft';

const SEGMENT_LABELS = { share: 'Share', fixed: 'Fixed', hourly: 'Hourly' };

const RATE_HINT = [
  'Your share of the course price.',
  'Nominated (指名): asked for you.',
  'Regular (本指名): came back for you.',
].join('\n');

export default function PayMethodCard() {
  const workplace = useDraftWorkplace();
  const courses = listActiveMenuItems(useAppData(), 'courses', workplace.id);
  const { value: payScheme, setValue: setPayScheme } = useFormField('payScheme');
  const fixedPayCourses = listFixedPayCourses(workplace, courses);
  // Share ends fixed pay on every course, unless only some have it as an exception.
  const hasExceptions = getPayScheme({ payMethod: 'salesShare' }, courses) === 'mixed';

  return (
    <Card title={PAY_SCHEME_SETTING.label}>
      <SegmentedControl
        label={PAY_SCHEME_SETTING.label}
        labels={SEGMENT_LABELS}
        value={payScheme === 'mixed' ? 'share' : payScheme}
        onChange={(value) => setPayScheme(value === 'share' && hasExceptions ? 'mixed' : value)}
      />
      {(payScheme === 'share' || payScheme === 'mixed') && <RateFields hint={RATE_HINT} />}
      {payScheme === 'mixed' && fixedPayCourses.length > 0 && (
        <Notice
          icon="cash-outline"
          tone="neutral"
          message={formatFixedPayExceptions(fixedPayCourses)}
        />
      )}
      {payScheme === 'fixed' && <FixedPayTable />}
      {payScheme === 'hourly' && (
        <TextField
          name="hourlyRateYen"
          label="Hourly rate"
          unit="yen"
          hint="Paid for the minutes of each course and its extension."
        />
      )}
    </Card>
  );
}
