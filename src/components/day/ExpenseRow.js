import { useNavigation } from '@react-navigation/native';

import { EXPENSE_CATEGORY_DETAILS } from '../../presenters/expenseCategories';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Caption from '../common/Caption';
import IconTile from '../common/IconTile';
import RecordRow from './RecordRow';

export default function ExpenseRow({ expense: { id, category, amountYen, memo } }) {
  const navigation = useNavigation();
  const { label: title, icon } = EXPENSE_CATEGORY_DETAILS[category];
  return (
    <RecordRow
      label={joinAccessibilityLabel(title, memo)}
      leading={<IconTile icon={icon} tone="warning" />}
      title={title}
      amountYen={-amountYen}
      onPress={() => navigation.navigate('ExpenseForm', { expenseId: id })}
    >
      {memo !== '' && <Caption numberOfLines={2}>{memo}</Caption>}
    </RecordRow>
  );
}
