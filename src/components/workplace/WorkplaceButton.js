import { useTheme } from '../../hooks/useTheme';
import { joinAccessibilityLabel } from '../../utils/formatText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** The pill in a header bar that opens a workplace picker. */
export default function WorkplaceButton({ name, onPress }) {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={joinAccessibilityLabel('Workplace', name)}
      onPress={onPress}
      style={tw`shrink flex-row items-center gap-1.5 rounded-full border border-headerRule bg-headerControl px-3`}
    >
      <Icon name="storefront-outline" size={17} color="onPrimary" />
      <AppText variant="strong" color="onPrimary" isCompact numberOfLines={1} style={tw`shrink`}>
        {name}
      </AppText>
      <Icon name="chevron-down" size={16} color="onPrimary" />
    </Touchable>
  );
}
