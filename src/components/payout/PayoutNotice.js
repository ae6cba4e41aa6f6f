import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describePayoutCheck } from '../../presenters/payout/formatPayout';
import Notice from '../common/Notice';

const STATUS_PROPS = {
  match: { icon: 'checkmark-circle', tone: 'accent' },
  partialMatch: { icon: 'information-circle', tone: 'info' },
  mismatch: { icon: 'alert-circle', tone: 'warning' },
};

/** `describeCheck(payoutCheck, formatYen)` returns its `{ status, text }`. */
export default function PayoutNotice({ payoutCheck, describeCheck = describePayoutCheck }) {
  const { formatYen } = useYenFormatter();
  const { status, text } = describeCheck(payoutCheck, formatYen);
  return <Notice {...STATUS_PROPS[status]} message={text} />;
}
