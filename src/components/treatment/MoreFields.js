import { useEffect, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import Button from '../common/Button';
import SegmentedField from '../forms/SegmentedField';
import TextField from '../forms/TextField';

const ADJUSTMENT_KIND_LABELS = { bonus: 'Bonus', penalty: 'Penalty' };

/** The limits of these amounts depend on other choices, so a new choice can resolve their errors. */
function useLimitRevalidation() {
  const { getFieldState, trigger } = useFormContext();
  const choices = useWatch({ name: ['courseId', 'customerType', 'optionIds', 'adjustmentKind'] });
  useEffect(() => {
    for (const name of ['discountYen', 'adjustmentAmountYen']) {
      if (getFieldState(name).invalid) trigger(name);
    }
  }, [choices, getFieldState, trigger]);
}

/** The discount and the adjustment, which stay behind a button unless the treatment has one. */
export default function MoreFields() {
  const { defaultValues } = useFormState();
  const [isExpanded, setIsExpanded] = useState(
    defaultValues.discountYen !== '' || defaultValues.adjustmentAmountYen !== '',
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
