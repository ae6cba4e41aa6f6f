import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import Caption from '../common/Caption';
import Ledger from '../common/Ledger';

export default function ReceiptSection({ section: { title, lines, note, hasChevronColumn } }) {
  const { tw } = useTheme();
  return (
    <View>
      <View style={tw`border-b border-gold py-1`}>
        <Caption role="heading" color="warning" style={tw`uppercase tracking-[1px]`}>
          {title}
        </Caption>
      </View>
      <Ledger lines={lines} ruleColor="statementRule" hasChevronColumn={hasChevronColumn} />
      {note && <Caption style={tw`pb-4`}>{note}</Caption>}
    </View>
  );
}
