import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  listRecentPayeeExpenses,
  suggestPayees,
} from '../../domain/reports/suggestions/payeeSuggestions';
import { useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import Chip from '../common/Chip';
import ChipGroup from '../forms/ChipGroup';
import TextField from '../forms/TextField';
import { useFormField } from '../forms/useFormField';

/** The payee, with earlier payees as chips below it. */
export default function PayeeField() {
  const { tw } = useTheme();
  const appData = useAppData();
  const { blockTouches } = useOverlays();
  const [recentExpenses] = useState(() => listRecentPayeeExpenses(appData));
  const { value: text, setValue } = useFormField('payee');
  const payees = suggestPayees(recentExpenses, { category: useWatch({ name: 'category' }), text });

  function selectPayee(payee) {
    blockTouches();
    setValue(payee);
  }

  return (
    <View style={tw`gap-2`}>
      <TextField name="payee" label="Paid to" placeholder="Optional: a shop or a company" />
      {payees.length > 0 && (
        <ChipGroup>
          {payees.map((payee) => (
            <Chip
              key={payee}
              icon="time-outline"
              label={payee}
              aria-label={`Paid to ${payee}`}
              onPress={() => selectPayee(payee)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}
