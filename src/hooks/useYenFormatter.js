import { useContext } from 'react';

import { AmountVisibilityContext } from '../context/AmountVisibilityContext';
import {
  formatCompactYen,
  formatSignedYen,
  formatSpokenYen,
  formatYen,
  formatYenDigits,
} from '../utils/formatYen';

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
  const areAmountsHidden = useContext(AmountVisibilityContext);
  return areAmountsHidden ? HIDDEN_FORMATTER : VISIBLE_FORMATTER;
}
