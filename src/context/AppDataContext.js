import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useDeferredValue } from 'react';
import { useStore } from 'zustand';

export const AppDataContext = createContext(null);

export function AppDataProvider({ appStore, children }) {
  const appData = useStore(appStore, (state) => state.appData);
  return <AppDataContext value={appData}>{children}</AppDataContext>;
}

/** While its screen is hidden, passes an edit on only after the visible screen has shown it. */
export function DeferredAppDataProvider({ children }) {
  const appData = useContext(AppDataContext);
  const deferredAppData = useDeferredValue(appData);
  return (
    <AppDataContext value={useIsFocused() ? appData : deferredAppData}>{children}</AppDataContext>
  );
}
