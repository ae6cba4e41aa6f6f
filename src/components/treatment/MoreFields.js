import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import DisclosureButton from '../common/DisclosureButton';
import LimitedAmountField from '../forms/LimitedAmountField';
import SegmentedField from '../forms/SegmentedField';

const AMOUNT_FIELD_NAMES = ['discountYen', 'adjustmentAmountYen'];
const ADJUSTMENT_KIND_LABELS = { bonus: 'Bonus', penalty: 'Penalty' };

/**
 * The discount and the adjustment, which stay behind a button unless the treatment has one. They do
 * not close again, since that could hide an amount or its error.
 */
export default function MoreFields() {
  const { getValues } = useFormContext();
  const [isExpanded, setIsExpanded] = useState(
    getValues(AMOUNT_FIELD_NAMES).some((text) => text !== ''),
  );

  if (!isExpanded) {
    return (
      <DisclosureButton
        variant="text"
        title="More: discount, bonus, penalty"
        isOpen={false}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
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
