import SegmentedControl from '../common/SegmentedControl';
import Field from './Field';
import { useFormField } from './useFormField';

export default function SegmentedField({ name, label, labels }) {
  const { value, setValue } = useFormField(name);
  return (
    <Field label={label}>
      <SegmentedControl label={label} labels={labels} value={value} onChange={setValue} />
    </Field>
  );
}
