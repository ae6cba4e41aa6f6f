import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** The last row of a list, which adds an item to it. */
export default function AddRow({ label, onPress }) {
  const { tw } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={tw`flex-row items-center gap-3 py-3`}>
      <View style={tw`w-10 items-center`}>
        <Icon name="add" size={22} />
      </View>
      <AppText variant="strong" color="accent" style={tw`flex-1`}>
        {label}
      </AppText>
    </Touchable>
  );
}
