import ChoiceCard from '../common/ChoiceCard';
import Grid from '../common/Grid';
import Field from './Field';
import { useFormField } from './useFormField';

/** Selects one of `choices`, each `{ value, title, caption, icon }`. `children` follow the cards. */
export default function ChoiceField({ name, label, choices, columnCount, children }) {
  const { value: selectedValue, setValue, errorMessage } = useFormField(name);
  return (
    <Field label={label} errorMessage={errorMessage}>
      <Grid role="radiogroup" aria-label={label} columnCount={columnCount}>
        {choices.map(({ value, ...choice }) => (
          <ChoiceCard
            key={value}
            isSelected={value === selectedValue}
            onPress={() => setValue(value)}
            {...choice}
          />
        ))}
      </Grid>
      {children}
    </Field>
  );
}
