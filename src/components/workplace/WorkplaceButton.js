import { useWindowDimensions } from 'react-native';

import { useWorkplace } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { ALL_WORKPLACES_LABEL } from '../../presenters/labels';
import { joinAccessibilityLabel } from '../../utils/formatText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const MIN_FULL_LABEL_WINDOW_WIDTH = 350;

/**
 * The pill in a header bar that opens a workplace picker. `workplaceId: null` stands for all.
 * `isCompact` leaves room for a wide control beside it.
 */
export default function WorkplaceButton({ workplaceId, isCompact, onPress }) {
  const { tw } = useTheme();
  const name = useWorkplace(workplaceId)?.name ?? ALL_WORKPLACES_LABEL;
  const { width } = useWindowDimensions();
  const isShortened = isCompact && workplaceId === null && width < MIN_FULL_LABEL_WINDOW_WIDTH;
  const icon = workplaceId === null ? 'albums-outline' : 'storefront-outline';
  return (
    <Touchable
      aria-label={joinAccessibilityLabel('Workplace', name)}
      onPress={onPress}
      style={tw`shrink flex-row items-center gap-1.5 rounded-full border border-headerRule bg-headerControl px-3`}
    >
      {!isCompact && <Icon name={icon} size={17} color="onPrimary" />}
      <AppText variant="strong" color="onPrimary" isCompact numberOfLines={1} style={tw`shrink`}>
        {isShortened ? 'All' : name}
      </AppText>
      <Icon name="chevron-down" size={16} color="onPrimary" />
    </Touchable>
  );
}
