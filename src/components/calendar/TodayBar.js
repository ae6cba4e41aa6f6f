import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { calculateTotals } from '../../domain/pay/totals';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { formatQuantity, joinCaption } from '../../utils/formatText';
import Button from '../common/Button';
import Figure from '../common/Figure';

export default function TodayBar({ workplaceId, today }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { takeHomeYen, treatmentCount } = calculateTotals(useAppData(), {
    period: today,
    workplaceId,
  });
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <Figure
        label={joinCaption(
          'Today',
          treatmentCount > 0 && formatQuantity(treatmentCount, 'treatment'),
        )}
        amountYen={takeHomeYen}
        variant="subheading"
        isCompact
        style={tw`flex-1`}
      />
      <Button
        icon="add"
        label="Treatment"
        aria-label="Add treatment"
        style={tw`px-4`}
        onPress={() => navigation.navigate('TreatmentForm', { workplaceId, date: today })}
      />
    </View>
  );
}
