import { View } from 'react-native';

import {
  listFrequentCombinations,
  suggestStartTime,
} from '../../domain/reports/suggestions/treatmentSuggestions';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useRevealRecord } from '../../hooks/useRevealRecord';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { formatRecalculation } from '../../presenters/treatment/formatRecalculation';
import AddAgainChip from './AddAgainChip';

/** One row of chips, each of which logs one of the most frequent treatments in one tap. */
export default function AddAgainChips({ workplace, date }) {
  const { tw } = useTheme();
  const appData = useAppData();
  const { saveTreatment } = useActions();
  const { blockTouches, showToast } = useOverlays();
  const { clock, haptics } = useServices();
  const revealRecord = useRevealRecord();
  const combinations = listFrequentCombinations(appData, { workplaceId: workplace.id, date });
  if (combinations.length === 0) return null;

  function addTreatment({ course, customerType, options }) {
    const { treatment, ...recalculation } = saveTreatment({
      workplaceId: workplace.id,
      date,
      startTime: suggestStartTime(appData, workplace, date, clock.getNow()),
      courseId: course.id,
      customerType,
      optionIds: options.map((option) => option.id),
    });
    revealRecord(treatment);
    blockTouches();
    haptics.playSaveFeedback();
    showToast({
      message: `${course.name} added`,
      amountYen: treatment.commissionYen,
      detail: formatRecalculation(recalculation),
      canUndo: true,
    });
  }

  return (
    <View role="group" aria-label="Add again" style={tw`-mx-[3px] flex-row`}>
      {combinations.map((combination) => (
        <View key={combination.key} style={tw`w-1/3 px-[3px]`}>
          <AddAgainChip combination={combination} onPress={() => addTreatment(combination)} />
        </View>
      ))}
    </View>
  );
}
