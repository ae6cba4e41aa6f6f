import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { getBusinessDate } from '../../domain/dates';
import { calculateTodayTotals } from '../../domain/reports/calendar/todayTotals';
import { suggestWorkplace } from '../../domain/reports/suggestions/dayWorkplaces';
import { useAppData, useAppStore, useWorkplace } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { formatQuantity, joinCaption } from '../../utils/formatText';
import Button from '../common/Button';
import Figure from '../common/Figure';

export default function TodayBar({ workplaceId, today }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const appData = useAppData();
  const selectedWorkplace = useWorkplace(workplaceId);
  const now = useAppStore((state) => state.now);
  const { takeHomeYen, treatmentCount } = calculateTodayTotals(appData, { workplaceId, now });

  function openTreatmentForm() {
    const workplace = selectedWorkplace ?? suggestWorkplace(appData, today);
    const date = getBusinessDate(now, workplace);
    navigation.navigate('TreatmentForm', { workplaceId: workplace.id, date });
  }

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
        onPress={openTreatmentForm}
      />
    </View>
  );
}
