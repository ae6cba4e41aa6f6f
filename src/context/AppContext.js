import { createContext, useState } from 'react';

import { createAppStore } from '../store/createAppStore';
import { createOverlayStore } from '../store/createOverlayStore';

export const AppContext = createContext(null);

/** Provides the services that the entry point handed in, and the stores that are built on them. */
export function AppProvider({ services, children }) {
  const [value] = useState(() => ({
    services,
    appStore: createAppStore(services),
    overlayStore: createOverlayStore(),
  }));
  return <AppContext value={value}>{children}</AppContext>;
}
