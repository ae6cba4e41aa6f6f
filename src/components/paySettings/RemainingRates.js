import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { formatRateUses } from '../../presenters/paySettings/payTabText';
import Caption from '../common/Caption';
import InlineAction from '../common/InlineAction';
import { ratesSchema } from './payDraftSchema';
import RateFields from './RateFields';
import { useExampleContext } from './usePayDraft';

/** States the rates that still affect pay beside fixed amounts, and opens their inputs on a tap. */
export default function RemainingRates() {
  const { tw } = useTheme();
  const { getValues } = useFormContext();
  // An invalid rate that was typed under Share must not block Save out of sight.
  const [isOpen, setIsOpen] = useState(() => !ratesSchema.safeParse(getValues()).success);
  const usesText = formatRateUses(useExampleContext());
  return (
    <View style={tw.style('gap-1 border-t border-border pt-1.5', !isOpen && '-mb-2.5')}>
      <View style={tw`min-h-11 flex-row items-center gap-2`}>
        <Caption style={tw`flex-1`}>{usesText}</Caption>
        {!isOpen && (
          <InlineAction
            label="Change"
            aria-label="Change your rate"
            onPress={() => setIsOpen(true)}
          />
        )}
      </View>
      {isOpen && <RateFields />}
    </View>
  );
}
