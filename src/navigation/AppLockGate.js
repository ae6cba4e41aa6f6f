import { View } from 'react-native';

import { useAppStore } from '../hooks/useAppStore';
import { useTheme } from '../hooks/useTheme';
import LockScreen from '../screens/system/LockScreen';

// Covering the app as it leaves keeps its figures off the first frame when it returns.
function selectIsCovered({ isLocked, isInBackground, preferences }) {
  return isLocked || (preferences.isAppLockEnabled && isInBackground);
}

/** Covers `children` without unmounting them, so an open form survives the lock. */
export default function AppLockGate({ children }) {
  const { tw } = useTheme();
  const isCovered = useAppStore(selectIsCovered);
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={tw`flex-1`}>
        {children}
      </View>
      {isCovered && (
        <View role="dialog" aria-modal aria-label="App lock" style={tw`absolute inset-0`}>
          <LockScreen />
        </View>
      )}
    </>
  );
}
