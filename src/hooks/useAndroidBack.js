import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While mounted with an `onBack`, Android's back button calls it instead of navigating. */
export function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
