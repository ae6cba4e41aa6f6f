import { useTheme } from '../../hooks/useTheme';
import { joinAccessibilityLabel } from '../../utils/formatText';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** A setting on one line of a card, which opens a picker. `japaneseTerm` is optional. */
export default function PickerRow({ label, japaneseTerm, valueText, onPress }) {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={joinAccessibilityLabel(label, valueText)}
      onPress={onPress}
      style={tw`-my-2 flex-row items-center gap-1`}
    >
      <AppText style={tw`shrink grow`}>
        {label}
        {japaneseTerm && <Caption>{` ${japaneseTerm}`}</Caption>}
      </AppText>
      <AppText style={tw`shrink text-right`}>{valueText}</AppText>
      <Icon name="chevron-down" size={16} color="text" />
    </Touchable>
  );
}
