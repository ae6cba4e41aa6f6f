import { BONUS_KINDS } from '../../src/domain/pay/bonusRules';
import { SUPPLEMENT_NAMES } from '../../src/domain/pay/totals';
import { BONUS_LABELS, TOTAL_LABELS } from '../../src/presenters/labels';

test.each(BONUS_KINDS)('the bonus %s has labels', (kind) => {
  expect(BONUS_LABELS).toHaveProperty(kind);
});

test.each(SUPPLEMENT_NAMES)('the total %s has a label', (name) => {
  expect(TOTAL_LABELS).toHaveProperty(name);
});
