import { useNavigation } from '@react-navigation/native';

import { useYenFormatter } from '../../hooks/useYenFormatter';
import { PAY_ITEM_KIND_LABELS } from '../../presenters/labels';
import { formatAbbreviatedDate } from '../../utils/formatDate';
import { joinAccessibilityLabel, joinCaption } from '../../utils/formatText';
import Caption from '../common/Caption';
import IconTile from '../common/IconTile';
import RecordRow from './RecordRow';

const TILE_PROPS = {
  otherIncome: { icon: 'cash-outline', tone: 'accent' },
  salonCharge: { icon: 'storefront-outline', tone: 'warning' },
};

/** With `isOnStatement` the row shows its date, and its form returns there. */
export default function PayItemRow({ payItem, isOnStatement = false }) {
  const navigation = useNavigation();
  const { formatYen } = useYenFormatter();
  const { id, date, kind, amountYen, withholdingYen, memo } = payItem;
  const title = PAY_ITEM_KIND_LABELS[kind];
  const caption = joinCaption(
    isOnStatement && formatAbbreviatedDate(date),
    withholdingYen > 0 && `${formatYen(withholdingYen)} withheld`,
    memo,
  );
  return (
    <RecordRow
      label={joinAccessibilityLabel(title, caption)}
      leading={<IconTile {...TILE_PROPS[kind]} />}
      title={title}
      amountYen={kind === 'salonCharge' ? -amountYen : amountYen}
      onPress={() =>
        navigation.navigate('PayItemForm', { payItemId: id, shouldGoBack: isOnStatement })
      }
    >
      {caption !== '' && <Caption numberOfLines={2}>{caption}</Caption>}
    </RecordRow>
  );
}
