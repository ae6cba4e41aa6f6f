import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from './Amount';
import AppText from './AppText';
import Caption from './Caption';
import Icon from './Icon';
import LabelledGroup from './LabelledGroup';
import Touchable from './Touchable';

const ROLE_STYLES = {
  item: { classes: 'py-1.5', variant: 'body', color: 'text' },
  part: { classes: 'py-1 pl-4', variant: 'caption', color: 'muted' },
  compact: { classes: 'py-0.5', variant: 'caption', color: 'text' },
  reference: { classes: 'py-1.5', variant: 'body', color: 'muted' },
  subtotal: { classes: 'py-1.5', variant: 'strong', color: 'text' },
  total: { classes: 'py-1.5', variant: 'title', color: 'text', amountColor: 'accent' },
};

function getChevronName(isOpen) {
  if (isOpen === undefined) return 'chevron-forward';
  return isOpen ? 'chevron-up' : 'chevron-down';
}

/**
 * Shows one ledger line, `{ label, detail, amountYen, role, onPress, isOpen }`. `isOpen` is set only
 * for a line that opens detail. A dense row is lower than a touch target, so the target of a dense
 * control overlaps the plain rows beside it.
 */
export default function LedgerRow({ line, isDense = true, hasChevronColumn }) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  const { label, detail, amountYen, role, onPress, isOpen } = line;
  const { classes, variant, color, amountColor = color } = ROLE_STYLES[role];
  const accessibilityLabel = joinAccessibilityLabel(label, detail, formatSpokenYen(amountYen));
  const rowStyle = tw.style('flex-row items-center gap-3', classes, !isDense && 'min-h-11');
  const chevron = onPress && <Icon name={getChevronName(isOpen)} size={16} color="muted" />;
  const content = (
    <>
      <View style={tw`min-w-2/5 flex-1 flex-row flex-wrap items-center gap-x-1.5`}>
        <AppText variant={variant} color={color} style={tw`shrink`}>
          {label}
        </AppText>
        {detail && <Caption style={tw`shrink`}>{detail}</Caption>}
        {!hasChevronColumn && chevron}
      </View>
      <Amount
        amountYen={amountYen}
        variant={variant}
        color={amountYen < 0 ? 'warning' : amountColor}
      />
      {hasChevronColumn && <View style={tw`-ml-2 w-4`}>{chevron}</View>}
    </>
  );

  if (!onPress) {
    return (
      <LabelledGroup label={accessibilityLabel} style={rowStyle}>
        {content}
      </LabelledGroup>
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[rowStyle, isDense && tw`z-10 -my-[5px]`]}
    >
      {content}
    </Touchable>
  );
}
