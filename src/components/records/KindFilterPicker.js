import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { formatKindFilter, KIND_FILTER_GROUPS } from '../../presenters/records/recordFilters';
import Chip from '../common/Chip';
import Section from '../common/Section';

const ANY_KIND = {};

/** `value` and the picked choice are `{ kind, category }`. */
export default function KindFilterPicker({ value, onPick }) {
  const { tw } = useTheme();

  function renderChoice(choice) {
    const label = formatKindFilter(choice);
    const isSelected = label === formatKindFilter(value);
    return (
      <Chip
        key={label}
        role="radio"
        aria-checked={isSelected}
        label={label}
        isSelected={isSelected}
        onPress={() => onPick(choice)}
      />
    );
  }

  return (
    <>
      <View style={tw`flex-row`}>{renderChoice(ANY_KIND)}</View>
      {KIND_FILTER_GROUPS.map(({ title, choices }) => (
        <Section key={title} title={title}>
          <View style={tw`flex-row flex-wrap gap-2`}>{choices.map(renderChoice)}</View>
        </Section>
      ))}
    </>
  );
}
