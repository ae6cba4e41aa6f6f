import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import ListRow from './ListRow';

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export default function SwitchRow({ isOn, onChange, ...props }) {
  const { tw } = useTheme();
  const indicator = (
    <View
      style={tw.style(
        'h-8 w-13 justify-center rounded-full border-2',
        isOn ? 'items-end border-primary bg-primary px-0.5' : 'border-muted bg-track px-1.5',
      )}
    >
      <View style={tw.style('rounded-full', isOn ? 'h-6 w-6 bg-onPrimary' : 'h-4 w-4 bg-muted')} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
      {...props}
    />
  );
}
