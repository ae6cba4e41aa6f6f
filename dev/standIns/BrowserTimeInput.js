import { useState } from 'react';
import { View } from 'react-native';

import Button from '../../src/components/common/Button';
import { useTheme } from '../../src/hooks/useTheme';

export default function BrowserTimeInput({ initialTime, onConfirm }) {
  const { tw, colors, isDark } = useTheme();
  const [time, setTime] = useState(initialTime);

  return (
    <View style={tw`gap-4`}>
      <input
        type="time"
        aria-label="Time"
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={{
          alignSelf: 'center',
          padding: 16,
          border: `1px solid ${colors.border}`,
          borderRadius: 12,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: '32px Tinos_400Regular, serif',
        }}
      />
      {/* A cleared input has the value '', which a phone's picker cannot produce. */}
      <Button label="Done" onPress={() => onConfirm(time || initialTime)} />
    </View>
  );
}
