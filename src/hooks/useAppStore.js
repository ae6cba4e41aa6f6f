import { useContext } from 'react';
import { useStore } from 'zustand';

import { AppContext } from '../context/AppContext';
import { AppDataContext } from '../context/AppDataContext';
import { getBusinessDate } from '../domain/dates';
import { findById } from '../utils/arrays';

export function useAppStore(selector) {
  return useStore(useContext(AppContext).appStore, selector);
}

export function useActions() {
  return useAppStore((state) => state.actions);
}

export function useAppData() {
  return useContext(AppDataContext);
}

export function useWorkplace(workplaceId) {
  return findById(useAppData().workplaces, workplaceId);
}

/** Returns the business date at `workplace`, or the calendar date without one. */
export function useToday(workplace = {}) {
  return useAppStore((state) => getBusinessDate(state.now, workplace));
}
