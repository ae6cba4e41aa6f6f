import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { BASIC_SETTINGS } from '../../presenters/paySettings/basicSettings';
import ListCard from '../common/ListCard';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';

export default function WithholdingCard() {
  const { tw } = useTheme();
  const isWithholdingOn = useWatch({ name: 'withholdingOn' });
  return (
    <ListCard>
      <SwitchField
        name="withholdingOn"
        icon="receipt-outline"
        title={BASIC_SETTINGS.withholding.label}
        caption="源泉徴収: the salon keeps back income tax. Many do not."
      />
      {isWithholdingOn && (
        <View style={tw`py-3`}>
          <TextField
            name="withholdingPct"
            label="Withholding rate"
            unit="percent"
            hint="Usually 10.21% of your pay."
          />
        </View>
      )}
    </ListCard>
  );
}
