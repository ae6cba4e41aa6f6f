import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import StatusLayout from '../../components/layout/StatusLayout';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { AUTHENTICATION_ERROR_MESSAGE, NO_PASSCODE_MESSAGE } from '../../presenters/messages';

export default function LockScreen() {
  const isLocked = useAppStore((state) => state.isLocked);
  const { unlockApp } = useActions();
  const { showToast } = useOverlays();
  // This screen covers the toasts, so it shows the error itself.
  const [hasError, setHasError] = useState(false);
  useAnnouncement(hasError && AUTHENTICATION_ERROR_MESSAGE);
  // Otherwise the back button would navigate the screens underneath.
  useAndroidBack(BackHandler.exitApp);

  const requestUnlock = useCallback(() => {
    Keyboard.dismiss();
    unlockApp().then((result) => {
      setHasError(result === 'error');
      if (result === 'unavailable') showToast({ message: NO_PASSCODE_MESSAGE, isError: true });
    });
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
      {hasError && (
        <Notice role="alert" icon="warning-outline" message={AUTHENTICATION_ERROR_MESSAGE} />
      )}
      <Button icon="lock-open-outline" label="Unlock" onPress={requestUnlock} />
    </StatusLayout>
  );
}
