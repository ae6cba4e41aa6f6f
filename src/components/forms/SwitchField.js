import SwitchRow from '../common/SwitchRow';
import { useFormField } from './useFormField';

export default function SwitchField({ name, ...props }) {
  const { value, setValue } = useFormField(name);
  return <SwitchRow isOn={value} onChange={setValue} {...props} />;
}
