import { useContext } from 'react';
import { useStore } from 'zustand';

import { AppContext } from '../context/AppContext';
import { ScreenDataContext } from '../context/ScreenDataContext';
import { getBusinessDate } from '../domain/dates';
import { findById } from '../utils/arrays';

export function useAppStore(selector) {
  return useStore(useContext(AppContext).appStore, selector);
}

export function useActions() {
  return useContext(AppContext).appStore.getState().actions;
}

/** Returns the document. In a hidden screen, that is the one that the screen last showed. */
export function useAppData() {
  const screenAppData = useContext(ScreenDataContext);
  return useAppStore((state) => screenAppData ?? state.appData);
}

export function useWorkplace(workplaceId) {
  return findById(useAppData().workplaces, workplaceId);
}

/** Returns the business date at `workplace`, or the calendar date without one. */
export function useToday(workplace = {}) {
  return useAppStore((state) => getBusinessDate(state.now, workplace));
}
