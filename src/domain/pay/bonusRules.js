// Salon rules that add an amount in yen to a treatment's commission.
import { toShiftMinutes } from '../times';

function calculateTierBonus({ tierBonus }) {
  return tierBonus.bonusYen;
}

/** Paid from lateNightBonusStartTime until NIGHT_END_HOUR, whatever the workplace's dayCutoffHour. */
function calculateLateNightBonus({ treatment, terms }) {
  if (terms.lateNightBonusYen === 0) return 0;
  const isLate =
    toShiftMinutes(treatment.startTime) >= toShiftMinutes(terms.lateNightBonusStartTime);
  return isLate ? terms.lateNightBonusYen : 0;
}

/** Each `kind` gets its own line in the preview, the ledgers and the statement. */
const BONUS_RULES = [
  { kind: 'tierBonus', calculateAmount: calculateTierBonus },
  { kind: 'lateNightBonus', calculateAmount: calculateLateNightBonus },
];

export const BONUS_KINDS = BONUS_RULES.map((rule) => rule.kind);

/** Takes `{ treatment, terms, tierBonus }`. Returns `{ kind, amountYen }` for each rule that pays. */
export function calculateBonuses(input) {
  const bonuses = [];
  BONUS_RULES.forEach(({ kind, calculateAmount }) => {
    const amountYen = calculateAmount(input);
    if (amountYen > 0) bonuses.push({ kind, amountYen });
  });
  return bonuses;
}
