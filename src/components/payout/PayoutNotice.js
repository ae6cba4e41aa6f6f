import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatPayoutDifference } from '../../utils/formatPayout';
import Notice from '../common/Notice';

export default function PayoutNotice({ differenceYen }) {
  const { formatYen } = useYenFormatter();
  const isMatch = differenceYen === 0;
  return (
    <Notice
      icon={isMatch ? 'checkmark-circle' : 'alert-circle'}
      tone={isMatch ? 'accent' : 'warning'}
      message={formatPayoutDifference(differenceYen, formatYen)}
    />
  );
}
