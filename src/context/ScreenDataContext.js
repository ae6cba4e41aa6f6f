import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { AppContext } from './AppContext';

/** The document that a screen shows, or null outside a screen. */
export const ScreenDataContext = createContext(null);

function isSelectedTab(navigation, routeKey) {
  const { routes, index } = navigation.getState();
  return routes[index].key === routeKey;
}

/**
 * Follows the store's document while the screen is focused. A hidden screen keeps the document that
 * it last showed, so an edit does not render it.
 */
export function ScreenDataProvider({ navigation, route, children }) {
  const { appStore } = useContext(AppContext);
  const isFocused = useIsFocused();
  const [shownAppData, setShownAppData] = useState(appStore.getState().appData);
  const appData = useStore(appStore, (state) => (isFocused ? state.appData : shownAppData));
  if (appData !== shownAppData) setShownAppData(appData);

  // A back swipe uncovers a screen before it is focused. Only the stack emits transitionStart.
  useEffect(() => {
    const parentNavigation = navigation.getParent();
    return (parentNavigation ?? navigation).addListener('transitionStart', ({ data }) => {
      if (data.closing || (parentNavigation && !isSelectedTab(navigation, route.key))) return;
      setShownAppData(appStore.getState().appData);
    });
  }, [appStore, navigation, route.key]);

  return <ScreenDataContext value={appData}>{children}</ScreenDataContext>;
}
