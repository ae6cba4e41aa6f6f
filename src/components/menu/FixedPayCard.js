import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { formatRateRange } from '../../presenters/workplaceSummary';
import ListCard from '../common/ListCard';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';
import PayByTypeButton from './PayByTypeButton';
import PayByTypeFields from './PayByTypeFields';

export default function FixedPayCard({ workplace }) {
  const { tw } = useTheme();
  const [hasFixedPay, isPayByType] = useWatch({ name: ['hasFixedPay', 'isPayByType'] });
  return (
    <ListCard>
      <SwitchField
        name="hasFixedPay"
        icon="cash-outline"
        title="Fixed pay"
        caption={`Instead of your rate of ${formatRateRange(workplace)}`}
      />
      {hasFixedPay && (
        <View style={tw`gap-3 pb-4 pt-3`}>
          {isPayByType ? (
            <PayByTypeFields path="fixedPayYen" subject="Your pay" />
          ) : (
            <TextField name="fixedPayYen.free" label="Your pay" unit="yen" />
          )}
          <PayByTypeButton paths={['fixedPayYen']} />
        </View>
      )}
    </ListCard>
  );
}
