import { useCallback, useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import Button from '../../components/common/Button';
import StatusLayout from '../../components/layout/StatusLayout';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { NO_PASSCODE_MESSAGE } from '../../presenters/messages';

export default function LockScreen() {
  const isLocked = useAppStore((state) => state.isLocked);
  const { unlockApp } = useActions();
  const { showToast } = useOverlays();
  // Otherwise the back button would navigate the screens underneath.
  useAndroidBack(BackHandler.exitApp);

  const requestUnlock = useCallback(async () => {
    Keyboard.dismiss();
    const result = await unlockApp();
    if (result === 'unavailable') showToast({ message: NO_PASSCODE_MESSAGE, isError: true });
  }, [unlockApp, showToast]);

  useEffect(() => {
    if (isLocked) requestUnlock();
  }, [isLocked, requestUnlock]);

  return (
    <StatusLayout
      icon="lock-closed-outline"
      title="Tedori is locked"
      message="Unlock with your face, finger or passcode."
    >
      <Button icon="lock-open-outline" label="Unlock" onPress={requestUnlock} />
    </StatusLayout>
  );
}
