import { saveGoal } from '../../src/domain/edits/goals';
import { createContext } from './createContext';

export function setGoal(appData, takeHomeYen, startMonth = '2026-10') {
  return saveGoal(appData, { startMonth, takeHomeYen }, createContext());
}
