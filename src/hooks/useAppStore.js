import { useContext } from 'react';
import { useStore } from 'zustand';

import { AppContext } from '../context/AppContext';
import { getBusinessDate } from '../domain/dates';
import { findById } from '../utils/arrays';

export function useAppStore(selector) {
  return useStore(useContext(AppContext).appStore, selector);
}

export function useActions() {
  return useAppStore((state) => state.actions);
}

export function useAppData() {
  return useAppStore((state) => state.appData);
}

export function useWorkplace(workplaceId) {
  return useAppStore((state) => findById(state.appData.workplaces, workplaceId));
}

/** Returns the business date at `workplace`, or the calendar date without one. */
export function useToday(workplace = {}) {
  const now = useAppStore((state) => state.now);
  return getBusinessDate(now, workplace);
}
