import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import Button from '../common/Button';
import SegmentedField from '../forms/SegmentedField';
import TextField from '../forms/TextField';

const ADJUSTMENT_KIND_LABELS = { bonus: 'Bonus', penalty: 'Penalty' };

/** The discount and the adjustment, which stay behind a button unless the treatment has one. */
export default function MoreFields() {
  const { defaultValues } = useFormState();
  const [isExpanded, setIsExpanded] = useState(
    defaultValues.discountYen !== '' || defaultValues.adjustmentAmountYen !== '',
  );
  if (!isExpanded) {
    return (
      <Button
        variant="text"
        icon="chevron-down"
        label="More"
        accessibilityHint="Shows discount, bonus and penalty"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <TextField
        name="discountYen"
        label="Discount"
        unit="yen"
        placeholder="0"
        hint="Taken off what the customer paid."
      />
      <SegmentedField name="adjustmentKind" label="Adjustment" labels={ADJUSTMENT_KIND_LABELS} />
      <TextField
        name="adjustmentAmountYen"
        label="Adjustment amount"
        unit="yen"
        placeholder="0"
        hint="Changes your pay, not what the customer paid."
      />
    </>
  );
}
