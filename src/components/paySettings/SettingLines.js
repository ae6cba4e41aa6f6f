import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import LabelledGroup from '../common/LabelledGroup';

/** `lines` are `{ label, text }`. An edited one also has a `previousText`. Long parts wrap whole. */
export default function SettingLines({ lines }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2 py-3`}>
      {lines.map(({ label, previousText, text }, index) => (
        <LabelledGroup
          key={index}
          label={previousText ? `${label}, from ${previousText} to ${text}` : `${label}, ${text}`}
          style={tw`flex-row flex-wrap justify-end gap-x-3`}
        >
          <AppText style={tw`shrink grow`}>{label}</AppText>
          <View style={tw`shrink flex-row flex-wrap justify-end gap-x-1`}>
            {previousText && (
              <AppText color="muted" style={tw`shrink text-right`}>
                {previousText}
              </AppText>
            )}
            <AppText variant="strong" style={tw`shrink text-right`}>
              {previousText ? `→ ${text}` : text}
            </AppText>
          </View>
        </LabelledGroup>
      ))}
    </View>
  );
}
