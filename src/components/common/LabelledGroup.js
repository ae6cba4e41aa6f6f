import { View } from 'react-native';

/** Makes its children one stop for a screen reader, which reads `label`. */
export default function LabelledGroup({ label, ...props }) {
  return <View accessible role="group" aria-label={label} {...props} />;
}
