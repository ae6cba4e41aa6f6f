import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import DisclosureButton from '../common/DisclosureButton';
import SettingLines from './SettingLines';

// Estimates of the height of the question without its list, and of one line of the list.
const QUESTION_HEIGHT = 560;
const LINE_HEIGHT = 44;

/** The edits in the question. Those that would push its answers off the screen open on a tap. */
export default function EditList({ lines }) {
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const visibleCount = Math.max(1, Math.floor((height - QUESTION_HEIGHT) / LINE_HEIGHT));
  const hiddenCount = lines.length - visibleCount;
  // The button takes as much room as one line.
  if (isOpen || hiddenCount <= 1) return <SettingLines lines={lines} />;

  return (
    <>
      <SettingLines lines={lines.slice(0, visibleCount)} />
      <View style={tw`-mt-4`}>
        <DisclosureButton
          variant="text"
          title={`${hiddenCount} more changes`}
          isOpen={false}
          onPress={() => setIsOpen(true)}
        />
      </View>
    </>
  );
}
