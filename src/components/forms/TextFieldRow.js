import { get, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import Caption from '../common/Caption';
import Grid from '../common/Grid';
import FieldError from './FieldError';
import TextField from './TextField';

/** TextFields side by side. They are narrow, so their errors take the full width below them. */
export default function TextFieldRow({ fields, hint }) {
  const { tw } = useTheme();
  const { errors } = useFormState({ name: fields.map((field) => field.name) });
  const invalidFields = fields.filter((field) => get(errors, field.name));
  return (
    <View style={tw`gap-1.5`}>
      <Grid columnCount={fields.length}>
        {fields.map((field) => (
          <TextField key={field.name} shouldShowError={false} {...field} />
        ))}
      </Grid>
      {invalidFields.map(({ name, label }) => (
        <FieldError key={name} message={`${label}: ${get(errors, name).message}`} />
      ))}
      {hint && <Caption>{hint}</Caption>}
    </View>
  );
}
