import { useFormField } from '../../hooks/useFormField';
import SwitchRow from '../common/SwitchRow';

export default function SwitchField({ name, ...props }) {
  const { value, setValue } = useFormField(name);
  return <SwitchRow isOn={value} onChange={setValue} {...props} />;
}
