import { useWatch } from 'react-hook-form';

import { getPeriodUnit } from '../../domain/dates';
import { previewPayout } from '../../domain/reports/payout/payoutCheck';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describeRemainingCash } from '../../presenters/day/settlement';
import Notice from '../common/Notice';
import SegmentedField from '../forms/SegmentedField';
import TextField from '../forms/TextField';
import { payoutFormSchema } from './payoutFormSchema';
import PayoutNotice from './PayoutNotice';

const DIRECTION_LABELS = { received: 'Received', paid: 'Paid to the salon' };

const AMOUNT_FIELD_TEXTS = {
  received: {
    label: 'Amount received',
    hint: 'What the salon paid you, plus what you kept from the customers’ cash.',
  },
  paid: {
    label: 'Amount you paid the salon',
    hint: 'Only your own money, not the customers’ cash that you handed over.',
  },
};

const TOP_UP_HINT = 'Only what was paid on top of the daily payouts.';

/** The direction and amount of a payout, and how it compares. `isTopUp`: it adds to payouts by day. */
export default function PayoutFields({ scope, isTopUp, autoFocus }) {
  const appData = useAppData();
  const { formatYen } = useYenFormatter();
  const values = useWatch();
  const { data: payout } = payoutFormSchema.safeParse(values);
  const { label, hint } = AMOUNT_FIELD_TEXTS[values.direction];
  const isDay = getPeriodUnit(scope.period) === 'day';
  const cashText =
    payout && isDay && describeRemainingCash(appData, { ...scope, ...payout }, formatYen);
  return (
    <>
      <SegmentedField name="direction" label="The money was" labels={DIRECTION_LABELS} />
      <TextField
        name="amountYen"
        unit="yen"
        label={label}
        hint={isTopUp ? TOP_UP_HINT : hint}
        autoFocus={autoFocus}
      />
      {payout && <PayoutNotice payoutCheck={previewPayout(appData, scope, payout.receivedYen)} />}
      {cashText && <Notice icon="cash-outline" tone="info" message={cashText} />}
    </>
  );
}
