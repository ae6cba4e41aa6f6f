import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import LabelledGroup from '../common/LabelledGroup';

/** `lines` are `{ label, text }`. An edited one also has a `previousText`. */
export default function SettingLines({ lines }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2 py-3`}>
      {lines.map(({ label, previousText, text }, index) => (
        <LabelledGroup
          key={index}
          label={previousText ? `${label}, from ${previousText} to ${text}` : `${label}, ${text}`}
          style={tw`flex-row flex-wrap gap-x-3`}
        >
          <AppText style={tw`shrink`}>{label}</AppText>
          <AppText style={tw`shrink grow text-right`}>
            {previousText && `${previousText} → `}
            <AppText variant="strong">{text}</AppText>
          </AppText>
        </LabelledGroup>
      ))}
    </View>
  );
}
