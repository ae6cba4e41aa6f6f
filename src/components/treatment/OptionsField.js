import { useState } from 'react';

import { useTruncatedList } from '../../hooks/useTruncatedList';
import Button from '../common/Button';
import Chip from '../common/Chip';
import ChipGroup from '../forms/ChipGroup';
import Field from '../forms/Field';
import { useFormField } from '../forms/useFormField';

const COLLAPSED_OPTION_COUNT = 8;

export default function OptionsField({ options }) {
  const { value: optionIds, setValue, validateField, errorMessage } = useFormField('optionIds');
  const [initialOptionIds] = useState(optionIds);
  const { visibleItems, isTruncated, showAll } = useTruncatedList(
    options,
    COLLAPSED_OPTION_COUNT,
    initialOptionIds,
  );

  function toggleOption(optionId) {
    const otherIds = optionIds.filter((id) => id !== optionId);
    setValue(optionIds.includes(optionId) ? otherIds : [...otherIds, optionId]);
    validateField();
  }

  return (
    <Field label="Options" errorMessage={errorMessage}>
      <ChipGroup>
        {visibleItems.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            aria-checked={optionIds.includes(id)}
            label={name}
            isSelected={optionIds.includes(id)}
            onPress={() => toggleOption(id)}
          />
        ))}
      </ChipGroup>
      {isTruncated && (
        <Button variant="text" label={`Show all ${options.length} options`} onPress={showAll} />
      )}
    </Field>
  );
}
