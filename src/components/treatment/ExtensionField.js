import { useState } from 'react';

import { suggestExtensionMinutes } from '../../domain/reports/suggestions/treatmentSuggestions';
import ChipGroup from '../forms/ChipGroup';
import Field from '../forms/Field';
import RadioChip from '../forms/RadioChip';
import TextField from '../forms/TextField';
import { useFormField } from '../forms/useFormField';

/** Unless extensions are paid, it shows only for a treatment that already has one. */
export default function ExtensionField({ isPaid, unitMinutes }) {
  const { value, setValue } = useFormField('extensionMinutes');
  const [hasChosenOther, setHasChosenOther] = useState(false);
  if (!isPaid && !hasChosenOther && value === '') return null;

  const presets = [
    { text: '', label: 'None' },
    ...suggestExtensionMinutes(unitMinutes).map((minutes) => ({
      text: String(minutes),
      label: `${minutes} min`,
    })),
  ];
  const isOther = hasChosenOther || !presets.some((preset) => preset.text === value);

  function selectPreset(text) {
    setHasChosenOther(false);
    setValue(text);
  }

  // Keeps the input open when its text passes through a preset, as '30' on the way to '300'.
  function typeMinutes(text) {
    setHasChosenOther(true);
    setValue(text);
  }

  return (
    <>
      <Field label="Extension">
        <ChipGroup role="radiogroup" aria-label="Extension">
          {presets.map(({ text, label }) => (
            <RadioChip
              key={label}
              label={label}
              isSelected={!isOther && text === value}
              onPress={() => selectPreset(text)}
            />
          ))}
          <RadioChip label="Other" isSelected={isOther} onPress={() => setHasChosenOther(true)} />
        </ChipGroup>
      </Field>
      {isOther && (
        <TextField
          name="extensionMinutes"
          label="Extension minutes"
          unit="minutes"
          placeholder="0"
          autoFocus={hasChosenOther}
          onChangeText={typeMinutes}
        />
      )}
    </>
  );
}
