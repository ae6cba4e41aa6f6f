import { useContext } from 'react';
import { useStore } from 'zustand';

import { AppContext } from '../context/AppContext';

export function useOverlayStore(selector) {
  return useStore(useContext(AppContext).overlayStore, selector);
}

/** Returns the actions that show dialogs, sheets and toasts. */
export function useOverlays() {
  return useContext(AppContext).overlayStore.getState().actions;
}
