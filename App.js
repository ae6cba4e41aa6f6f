import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import OverlayHosts from './src/components/overlays/OverlayHosts';
import { AmountVisibilityProvider } from './src/context/AmountVisibilityContext';
import { AppProvider } from './src/context/AppContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { useAppStore } from './src/hooks/useAppStore';
import { useDevicePreferences } from './src/hooks/useDevicePreferences';
import { useOverlays } from './src/hooks/useOverlays';
import { useServices } from './src/hooks/useServices';
import AppLockGate from './src/navigation/AppLockGate';
import RootNavigator from './src/navigation/RootNavigator';
import ErrorScreen from './src/screens/system/ErrorScreen';
import OverlayErrorScreen from './src/screens/system/OverlayErrorScreen';
import { FONT_ASSETS } from './src/theme/typography';

SplashScreen.preventAutoHideAsync();

/** Reports a rendering error in `children`, and shows `Fallback` in their place. */
function ReportingBoundary({ Fallback, onReset, children }) {
  const { errorReporter } = useServices();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => <Fallback onRetry={resetErrorBoundary} />}
      onError={(error) => errorReporter.reportError(error)}
      onReset={onReset}
    >
      {children}
    </ErrorBoundary>
  );
}

function AppContent() {
  const { dismissOverlays } = useOverlays();
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isLoading = useAppStore((state) => state.status === 'loading');
  // A font that fails to load must not keep the user from their records.
  const isReady = !isLoading && (areFontsLoaded || fontError !== null);
  useAppLifecycle();
  useDevicePreferences();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ReportingBoundary Fallback={OverlayErrorScreen} onReset={dismissOverlays}>
      <AppLockGate>
        <OverlayHosts>
          <ReportingBoundary Fallback={ErrorScreen}>
            <RootNavigator />
          </ReportingBoundary>
        </OverlayHosts>
      </AppLockGate>
    </ReportingBoundary>
  );
}

/** `services` is everything that touches the device; see src/services/device. */
export default function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppProvider services={services}>
            <ThemeProvider>
              <AmountVisibilityProvider>
                <AppContent />
              </AmountVisibilityProvider>
            </ThemeProvider>
          </AppProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
