import { useEffect } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';

import { useOverlays } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import { BASIC_SETTINGS } from '../../presenters/paySettings/basicSettings';
import { formatTierExample } from '../../presenters/paySettings/tierText';
import Button from '../common/Button';
import Caption from '../common/Caption';
import Card from '../common/Card';
import TierRow from './TierRow';
import TierRuleFields from './TierRuleFields';
import { BLANK_TIER } from './tierValues';
import { useExampleContext } from './usePayDraft';

function TierExample() {
  const context = useExampleContext();
  if (!context.isComplete || context.terms.tiers.length === 0) return null;
  return <Caption color="accent">{formatTierExample(context)}</Caption>;
}

/** An edit of one row can resolve a duplicate, whose error is on another. */
function useMinimumRevalidation() {
  const { getFieldState, trigger } = useFormContext();
  const tiers = useWatch({ name: 'tiers' });
  useEffect(() => {
    const invalidNames = tiers
      .map((_, index) => `tiers.${index}.minimum`)
      .filter((name) => getFieldState(name).invalid);
    if (invalidNames.length > 0) trigger(invalidNames);
  }, [tiers, getFieldState, trigger]);
}

export default function TiersCard() {
  const { tw } = useTheme();
  const { blockTouches } = useOverlays();
  const { fields: tiers, append, remove } = useFieldArray({ name: 'tiers' });
  useMinimumRevalidation();

  function removeTier(index) {
    blockTouches();
    remove(index);
  }

  function addTier() {
    blockTouches();
    append(BLANK_TIER, { shouldFocus: false });
  }

  return (
    <Card
      title={BASIC_SETTINGS.tiers.label}
      caption="スライド: reach a number in a month, and all of its treatments pay more. Only the highest step counts."
    >
      {tiers.length > 0 && <TierRuleFields />}
      {tiers.map((tier, index) => (
        <TierRow key={tier.id} index={index} onRemove={() => removeTier(index)} />
      ))}
      {tiers.length > 0 && <TierExample />}
      <Button
        variant="text"
        icon="add"
        label="Add a step"
        style={tw`-my-2.5 self-start px-0`}
        onPress={addTier}
      />
    </Card>
  );
}
