import { formatKindFilter, KIND_FILTER_GROUPS } from '../../presenters/records/recordFilters';
import Section from '../common/Section';
import ChipGroup from '../forms/ChipGroup';
import RadioChip from '../forms/RadioChip';

const ANY_KIND = {};

/** `value` and the picked choice are `{ kind, category }`. */
export default function KindFilterPicker({ value, onPick }) {
  function renderChoice(choice) {
    const label = formatKindFilter(choice);
    return (
      <RadioChip
        key={label}
        label={label}
        isSelected={label === formatKindFilter(value)}
        onPress={() => onPick(choice)}
      />
    );
  }

  return (
    <>
      <ChipGroup>{renderChoice(ANY_KIND)}</ChipGroup>
      {KIND_FILTER_GROUPS.map(({ title, choices }) => (
        <Section key={title} title={title}>
          <ChipGroup>{choices.map(renderChoice)}</ChipGroup>
        </Section>
      ))}
    </>
  );
}
