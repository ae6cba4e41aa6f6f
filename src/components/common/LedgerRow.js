import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from './Amount';
import AppText from './AppText';
import Caption from './Caption';
import LabelledGroup from './LabelledGroup';

const ROLE_STYLES = {
  item: { classes: 'py-2.5', variant: 'body', color: 'text' },
  part: { classes: '-mt-1 pb-2 pl-4', variant: 'caption', color: 'muted' },
  compact: { classes: 'py-0.5', variant: 'caption', color: 'text' },
  compactReference: { classes: 'py-0.5', variant: 'caption', color: 'muted' },
  reference: { classes: 'py-2.5', variant: 'body', color: 'muted' },
  subtotal: { classes: 'py-2.5', variant: 'strong', color: 'text' },
  total: { classes: 'py-3', variant: 'title', color: 'text', amountColor: 'accent' },
};

/** Shows one ledger line, `{ label, detail, amountYen, role }`. */
export default function LedgerRow({ line: { label, detail, amountYen, role }, style }) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  const { classes, variant, color, amountColor = color } = ROLE_STYLES[role];
  return (
    <LabelledGroup
      label={joinAccessibilityLabel(label, detail, formatSpokenYen(amountYen))}
      style={[tw`flex-row items-center gap-3 ${classes}`, style]}
    >
      <View style={tw`min-w-2/5 flex-1 flex-row flex-wrap items-baseline gap-x-2`}>
        <AppText variant={variant} color={color} style={tw`shrink`}>
          {label}
        </AppText>
        {detail && <Caption style={tw`shrink`}>{detail}</Caption>}
      </View>
      <Amount
        amountYen={amountYen}
        variant={variant}
        color={amountYen < 0 ? 'warning' : amountColor}
      />
    </LabelledGroup>
  );
}
