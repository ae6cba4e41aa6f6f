import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import Button from '../common/Button';
import SegmentedField from '../forms/SegmentedField';
import TextField from '../forms/TextField';

const AMOUNT_FIELD_NAMES = ['discountYen', 'adjustmentAmountYen'];
const ADJUSTMENT_KIND_LABELS = { bonus: 'Bonus', penalty: 'Penalty' };

/** The limits of these amounts depend on other choices, so a new choice can resolve their errors. */
function useLimitRevalidation() {
  const { getFieldState, trigger } = useFormContext();
  const choices = useWatch({ name: ['courseId', 'customerType', 'optionIds', 'adjustmentKind'] });
  useEffect(() => {
    for (const name of AMOUNT_FIELD_NAMES) {
      if (getFieldState(name).invalid) trigger(name);
    }
  }, [choices, getFieldState, trigger]);
}

/** The discount and the adjustment, which stay behind a button unless the treatment has one. */
export default function MoreFields() {
  const { getValues } = useFormContext();
  const [isExpanded, setIsExpanded] = useState(
    getValues(AMOUNT_FIELD_NAMES).some((text) => text !== ''),
  );
  useLimitRevalidation();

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
