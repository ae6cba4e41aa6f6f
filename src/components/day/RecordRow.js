import { View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

/** A treatment or an expense. `children` go under the title; `label` is read before the amount. */
export default function RecordRow({ label, leading, title, amountYen, onPress, children }) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  const hasLargeText = useHasLargeText();
  const amount = (
    <Amount amountYen={amountYen} variant="title" color={amountYen < 0 ? 'warning' : 'text'} />
  );
  return (
    <Touchable
      aria-label={joinAccessibilityLabel(label, formatSpokenYen(amountYen))}
      onPress={onPress}
      style={tw`flex-row items-center gap-3 py-3`}
    >
      {leading}
      <View style={tw`min-w-2/5 flex-1`}>
        <AppText variant="strong">{title}</AppText>
        {children}
        {hasLargeText && amount}
      </View>
      {!hasLargeText && amount}
    </Touchable>
  );
}
