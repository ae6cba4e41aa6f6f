import { useNavigation } from '@react-navigation/native';

import { PAY_ITEM_KIND_ICONS } from '../../constants/icons';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { createPayItemLine } from '../../presenters/payItemLines';
import { joinAccessibilityLabel, joinCaption } from '../../utils/formatText';
import Caption from '../common/Caption';
import IconTile from '../common/IconTile';
import RecordRow from '../common/RecordRow';
import { getPayItemRoute } from '../payItem/getPayItemRoute';

export default function PayItemRow({ payItem }) {
  const navigation = useNavigation();
  const { formatYen } = useYenFormatter();
  const { kind, withholdingYen, memo } = payItem;
  const { label, amountYen } = createPayItemLine(payItem);
  const caption = joinCaption(withholdingYen > 0 && `${formatYen(withholdingYen)} withheld`, memo);
  const route = getPayItemRoute(payItem);
  return (
    <RecordRow
      label={joinAccessibilityLabel(label, caption)}
      leading={
        <IconTile icon={PAY_ITEM_KIND_ICONS[kind]} tone={amountYen < 0 ? 'warning' : 'accent'} />
      }
      title={label}
      amountYen={amountYen}
      onPress={() => navigation.navigate(route.name, route.params)}
    >
      {caption !== '' && <Caption numberOfLines={2}>{caption}</Caption>}
    </RecordRow>
  );
}
