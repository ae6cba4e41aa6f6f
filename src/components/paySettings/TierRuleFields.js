import { useFormContext, useWatch } from 'react-hook-form';

import { usePickerSheet } from '../../hooks/usePickerSheet';
import { TIER_BASIS_CHOICES } from '../../presenters/paySettings/tierText';
import DividedList from '../common/DividedList';
import RadioRow from '../common/RadioRow';
import SegmentedControl from '../common/SegmentedControl';
import { useFormField } from '../forms/useFormField';
import PickerRow from './PickerRow';

const BASIS_LABEL = 'What counts';
const TIER_UNIT_LABELS = { percent: 'Percent', yen: 'Yen', both: 'Both' };

function TierBasisPicker({ value, onPick }) {
  return (
    <DividedList>
      {Object.entries(TIER_BASIS_CHOICES).map(([tierBasis, choice]) => (
        <RadioRow
          key={tierBasis}
          {...choice}
          isSelected={tierBasis === value}
          onPress={() => onPick(tierBasis)}
        />
      ))}
    </DividedList>
  );
}

/** What counts towards every step, and the unit of what they add. */
export default function TierRuleFields() {
  const openPicker = usePickerSheet();
  const { clearErrors, getValues, setValue } = useFormContext();
  const payScheme = useWatch({ name: 'payScheme' });
  const { value: tierBasis, setValue: setTierBasis } = useFormField('tierBasis');
  const { value: tierUnit, setValue: setTierUnit } = useFormField('tierUnit');

  function changeBasis(nextBasis) {
    // A minimum of 10 nominations must not become one of ¥10.
    if ((nextBasis === 'sales') !== (tierBasis === 'sales')) {
      clearErrors('tiers');
      getValues('tiers').forEach((_, index) => setValue(`tiers.${index}.minimum`, ''));
    }
    setTierBasis(nextBasis);
  }

  return (
    <>
      <PickerRow
        label={BASIS_LABEL}
        valueText={TIER_BASIS_CHOICES[tierBasis].title}
        onPress={() =>
          openPicker(BASIS_LABEL, TierBasisPicker, { value: tierBasis, onPick: changeBasis })
        }
      />
      {payScheme !== 'hourly' && (
        <SegmentedControl
          label="What a step adds"
          labels={TIER_UNIT_LABELS}
          value={tierUnit}
          onChange={setTierUnit}
        />
      )}
    </>
  );
}
