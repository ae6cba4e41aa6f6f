import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { useTheme } from '../hooks/useTheme';
import AppStackNavigator from './AppStackNavigator';

export default function RootNavigator() {
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <StatusBar style="light" />
      <AppStackNavigator />
    </NavigationContainer>
  );
}
