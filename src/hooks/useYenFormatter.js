import { useContext } from 'react';

import { AmountVisibilityContext } from '../context/AmountVisibilityContext';
import {
  formatCompactYen,
  formatSignedYen,
  formatSpokenYen,
  formatYen,
  formatYenDigits,
  formatYenInput,
} from '../utils/formatYen';

const MASK = '••••';

const VISIBLE_FORMATTER = {
  areAmountsHidden: false,
  formatYen,
  formatSignedYen,
  formatYenDigits,
  formatYenInput,
  formatCompactYen,
  formatSpokenYen,
};

const HIDDEN_FORMATTER = {
  areAmountsHidden: true,
  formatYen: () => `¥${MASK}`,
  formatSignedYen: () => `¥${MASK}`,
  formatYenDigits: () => MASK,
  formatYenInput: (text) => text && MASK,
  formatCompactYen: () => '',
  formatSpokenYen: () => 'hidden',
};

/** Every amount on screen is formatted through this hook, so hiding amounts happens only here. */
export function useYenFormatter() {
  const areAmountsHidden = useContext(AmountVisibilityContext);
  return areAmountsHidden ? HIDDEN_FORMATTER : VISIBLE_FORMATTER;
}
