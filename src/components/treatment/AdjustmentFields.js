import LimitedAmountField from '../forms/LimitedAmountField';
import SegmentedField from '../forms/SegmentedField';

const ADJUSTMENT_KIND_LABELS = { bonus: 'Bonus', penalty: 'Penalty' };

/** A treatment's discount, and its bonus or penalty. */
export default function AdjustmentFields() {
  return (
    <>
      <LimitedAmountField
        name="discountYen"
        label="Discount"
        hint="Taken off what the customer pays."
      />
      <SegmentedField name="adjustmentKind" label="Adjustment" labels={ADJUSTMENT_KIND_LABELS} />
      <LimitedAmountField
        name="adjustmentAmountYen"
        label="Adjustment amount"
        hint="Changes your pay, not what the customer pays."
      />
    </>
  );
}
