import SegmentedControl from '../common/SegmentedControl';
import Field from './Field';
import { useFormField } from './useFormField';

export default function SegmentedField({ name, label, labels, captions, hint }) {
  const { value, setValue } = useFormField(name);
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl
        label={label}
        labels={labels}
        captions={captions}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
}
