import { ScrollView } from 'react-native';

import {
  listFrequentCombinations,
  suggestStartTime,
} from '../../domain/reports/treatmentSuggestions';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { formatRecalculation } from '../../presenters/formatRecalculation';
import { CUSTOMER_TYPE_LABELS } from '../../presenters/labels';
import { joinCaption } from '../../utils/formatText';
import Chip from '../common/Chip';
import Section from '../common/Section';

function formatCombination({ course, customerType, options }) {
  const optionNames = options.map((option) => option.name);
  return joinCaption(course.name, CUSTOMER_TYPE_LABELS[customerType], ...optionNames);
}

/** Chips that log one of the most frequent treatments in one tap. */
export default function AddAgainSection({ workplace, date }) {
  const { tw } = useTheme();
  const appData = useAppData();
  const { saveTreatment } = useActions();
  const { blockTouches, showToast } = useOverlays();
  const { haptics } = useServices();
  const combinations = listFrequentCombinations(appData, { workplaceId: workplace.id, date });
  if (combinations.length === 0) return null;

  function addTreatment({ course, customerType, options }) {
    const { treatment, recalculatedCount } = saveTreatment({
      workplaceId: workplace.id,
      date,
      startTime: suggestStartTime(appData, workplace, date),
      courseId: course.id,
      customerType,
      optionIds: options.map((option) => option.id),
    });
    blockTouches();
    haptics.playSaveFeedback();
    showToast({
      message: `${course.name} added`,
      amountYen: treatment.commissionYen,
      detail: formatRecalculation(recalculatedCount),
      canUndo: true,
    });
  }

  return (
    <Section title="Add again">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={tw`-mx-4`}
        contentContainerStyle={tw`items-start gap-2 px-4`}
      >
        {combinations.map((combination) => (
          <Chip
            key={combination.key}
            icon="add"
            label={formatCombination(combination)}
            aria-label={`Add ${formatCombination(combination)}`}
            onPress={() => addTreatment(combination)}
          />
        ))}
      </ScrollView>
    </Section>
  );
}
