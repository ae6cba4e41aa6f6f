import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describePayoutCheck } from '../../presenters/formatPayout';
import Notice from '../common/Notice';

const STATUS_PROPS = {
  match: { icon: 'checkmark-circle', tone: 'accent' },
  partialMatch: { icon: 'information-circle', tone: 'info' },
  mismatch: { icon: 'alert-circle', tone: 'warning' },
};

export default function PayoutNotice({ payoutCheck }) {
  const { formatYen } = useYenFormatter();
  const { status, text } = describePayoutCheck(payoutCheck, formatYen);
  return <Notice {...STATUS_PROPS[status]} message={text} />;
}
