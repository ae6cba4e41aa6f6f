import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { AppContext } from './AppContext';

/** Holds areAmountsHidden, so that each amount on screen needs no store subscription of its own. */
export const AmountVisibilityContext = createContext(false);

export function AmountVisibilityProvider({ children }) {
  const { appStore } = useContext(AppContext);
  const areAmountsHidden = useStore(appStore, (state) => state.preferences.areAmountsHidden);
  return <AmountVisibilityContext value={areAmountsHidden}>{children}</AmountVisibilityContext>;
}
