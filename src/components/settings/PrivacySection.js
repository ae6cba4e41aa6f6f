import { View } from 'react-native';

import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useTheme } from '../../hooks/useTheme';
import { AUTHENTICATION_ERROR_MESSAGE, NO_PASSCODE_MESSAGE } from '../../presenters/messages';
import ListCard from '../common/ListCard';
import Section from '../common/Section';
import SegmentedControl from '../common/SegmentedControl';
import SwitchRow from '../common/SwitchRow';

const THEME_LABELS = { light: 'Light', dark: 'Dark', system: 'System' };

export default function PrivacySection() {
  const { tw } = useTheme();
  const preferences = useAppStore((state) => state.preferences);
  const { setAppLockEnabled, updatePreferences } = useActions();
  const { hideErrorToast, showToast } = useOverlays();

  async function changeAppLock(isEnabled) {
    hideErrorToast();
    const result = await setAppLockEnabled(isEnabled);
    if (result === 'error') {
      showToast({ message: AUTHENTICATION_ERROR_MESSAGE, isError: true });
    } else if (isEnabled && result === 'unavailable') {
      showToast({ message: NO_PASSCODE_MESSAGE, isError: true });
    }
  }

  return (
    <Section title="Privacy and appearance">
      <ListCard>
        <SwitchRow
          icon="lock-closed-outline"
          title="App lock"
          caption="Unlock with your face, finger or passcode"
          isOn={preferences.isAppLockEnabled}
          onChange={changeAppLock}
        />
        <View style={tw`py-3`}>
          <SegmentedControl
            label="Appearance"
            labels={THEME_LABELS}
            value={preferences.theme}
            onChange={(theme) => updatePreferences({ theme })}
          />
        </View>
      </ListCard>
    </Section>
  );
}
