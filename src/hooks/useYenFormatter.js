import {
  formatCompactYen,
  formatSignedYen,
  formatSpokenYen,
  formatYen,
  formatYenDigits,
} from '../utils/formatYen';
import { useAppStore } from './useAppStore';

const MASK = '••••';

const VISIBLE_FORMATTER = {
  areAmountsHidden: false,
  formatYen,
  formatSignedYen,
  formatYenDigits,
  formatCompactYen,
  formatSpokenYen,
};

const HIDDEN_FORMATTER = {
  areAmountsHidden: true,
  inputMaskText: MASK,
  formatYen: () => `¥${MASK}`,
  formatSignedYen: () => `¥${MASK}`,
  formatYenDigits: () => MASK,
  formatCompactYen: () => '',
  formatSpokenYen: () => 'hidden',
};

/** Every amount on screen is formatted through this hook, so hiding amounts happens only here. */
export function useYenFormatter() {
  const areAmountsHidden = useAppStore((state) => state.preferences.areAmountsHidden);
  return areAmountsHidden ? HIDDEN_FORMATTER : VISIBLE_FORMATTER;
}
