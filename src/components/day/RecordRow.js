import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

/**
 * A treatment, an expense or a pay item. The amount wraps below a title that leaves it no room, and `children`
 * follow both. `label` is read before the amount.
 */
export default function RecordRow({ label, leading, title, amountYen, onPress, children }) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  return (
    <Touchable
      aria-label={joinAccessibilityLabel(label, formatSpokenYen(amountYen))}
      onPress={onPress}
      style={tw`flex-row items-center gap-3 py-2.5`}
    >
      {leading}
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row flex-wrap items-center justify-end gap-x-3`}>
          <AppText variant="strong" style={tw`shrink grow`}>
            {title}
          </AppText>
          <Amount
            amountYen={amountYen}
            variant="title"
            color={amountYen < 0 ? 'warning' : 'text'}
          />
        </View>
        {children}
      </View>
    </Touchable>
  );
}
