import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { CUSTOMER_TYPE_LABELS } from '../../presenters/labels';
import ListCard from '../common/ListCard';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';

export default function FixedPayCard() {
  const { tw } = useTheme();
  const hasFixedPay = useWatch({ name: 'hasFixedPay' });
  return (
    <ListCard>
      <SwitchField
        name="hasFixedPay"
        icon="cash-outline"
        title="Fixed pay"
        caption="A set amount for this course, instead of your rate"
      />
      {hasFixedPay && (
        <View style={tw`gap-3 pb-4 pt-3`}>
          {Object.entries(CUSTOMER_TYPE_LABELS).map(([customerType, label]) => (
            <TextField
              key={customerType}
              name={`fixedPayYen.${customerType}`}
              label={`${label} pay`}
              unit="yen"
            />
          ))}
        </View>
      )}
    </ListCard>
  );
}
