import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** Chips in rows that wrap. Props go to View. */
export default function ChipGroup(props) {
  const { tw } = useTheme();
  return <View style={tw`flex-row flex-wrap gap-2`} {...props} />;
}
