import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { calculateBusinessAmount, DEFAULT_BUSINESS_USE_PCT } from '../../domain/pay/businessUse';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { EXPENSE_CATEGORY_DETAILS } from '../../presenters/expenseCategories';
import { joinAccessibilityLabel, joinCaption } from '../../utils/formatText';
import Caption from '../common/Caption';
import IconTile from '../common/IconTile';
import RecordRow from '../common/RecordRow';

/** Its amount is the part used for work, which is what the day's totals count. */
function ExpenseRow({ expense }) {
  const navigation = useNavigation();
  const { formatYen } = useYenFormatter();
  const { id, category, amountYen, businessUsePct = DEFAULT_BUSINESS_USE_PCT } = expense;
  const { label: title, icon } = EXPENSE_CATEGORY_DETAILS[category];
  const caption = joinCaption(expense.payee, expense.memo);
  const businessUseText =
    businessUsePct < DEFAULT_BUSINESS_USE_PCT &&
    `${businessUsePct}% of ${formatYen(amountYen)} used for work`;
  return (
    <RecordRow
      label={joinAccessibilityLabel(title, caption, businessUseText)}
      leading={<IconTile icon={icon} tone="warning" />}
      title={title}
      amountYen={0 - calculateBusinessAmount(expense)}
      onPress={() => navigation.navigate('ExpenseForm', { expenseId: id })}
    >
      {caption !== '' && <Caption numberOfLines={2}>{caption}</Caption>}
      {businessUseText && <Caption>{businessUseText}</Caption>}
    </RecordRow>
  );
}

export default memo(ExpenseRow);
