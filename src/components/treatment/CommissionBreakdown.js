import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatPreviewSummary, listPreviewLines } from '../../presenters/treatment/previewLines';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import Icon from '../common/Icon';
import LedgerRow from '../common/LedgerRow';
import Touchable from '../common/Touchable';

const BILL_LABEL = 'Customer pays';
const MAX_LINES_HEIGHT_FRACTION = 0.22;

/** The bill above one line about the commission. A tap lists every part of the commission. */
export default function CommissionBreakdown({ preview }) {
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const { formatYen, formatSpokenYen } = useYenFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { salesYen } = preview.commission;

  return (
    <View style={tw`border-b border-border pb-1.5`}>
      <Touchable
        aria-label={joinAccessibilityLabel(BILL_LABEL, formatSpokenYen(salesYen))}
        accessibilityHint="Lists the parts of your commission"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={tw`gap-0.5`}
      >
        <View style={tw`flex-row items-center justify-between gap-3`}>
          <AppText isCompact>{BILL_LABEL}</AppText>
          <Amount amountYen={salesYen} variant="strong" isCompact />
        </View>
        <View style={tw`flex-row items-center gap-2`}>
          <Caption isCompact style={tw`flex-1`}>
            {isOpen ? 'How your commission adds up' : formatPreviewSummary(preview, formatYen)}
          </Caption>
          <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} size={18} color="muted" />
        </View>
      </Touchable>
      {isOpen && (
        <ScrollView persistentScrollbar style={{ maxHeight: height * MAX_LINES_HEIGHT_FRACTION }}>
          {listPreviewLines(preview, formatYen).map((line, index) => (
            <LedgerRow key={index} line={line} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}
