import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from './Amount';
import AppText from './AppText';
import Touchable from './Touchable';

/**
 * A record in a list. The amount wraps below a title that leaves it no room, and `children` follow
 * both. `label` is read before the amount, which is omitted when `amountYen` is null.
 */
export default function RecordRow({
  label,
  leading,
  title,
  amountYen,
  amountColor = amountYen < 0 ? 'warning' : 'text',
  isAmountHighlighted,
  onPress,
  children,
}) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  const hasAmount = amountYen !== null;
  return (
    <Touchable
      aria-label={joinAccessibilityLabel(label, hasAmount && formatSpokenYen(amountYen))}
      onPress={onPress}
      style={tw`flex-row items-center gap-3 py-2.5`}
    >
      {leading}
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row flex-wrap items-center justify-end gap-x-3`}>
          <AppText variant="strong" style={tw`shrink grow`}>
            {title}
          </AppText>
          {hasAmount && (
            <View style={tw.style('max-w-full', isAmountHighlighted && 'bg-highlight')}>
              <Amount amountYen={amountYen} variant="title" color={amountColor} />
            </View>
          )}
        </View>
        {children}
      </View>
    </Touchable>
  );
}
