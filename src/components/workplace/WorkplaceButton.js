import { useWorkplace } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { ALL_WORKPLACES_LABEL } from '../../presenters/labels';
import { joinAccessibilityLabel } from '../../utils/formatText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** The pill in a header bar that opens a workplace picker. `workplaceId: null` stands for all. */
export default function WorkplaceButton({ workplaceId, hasIcon, onPress }) {
  const { tw } = useTheme();
  const name = useWorkplace(workplaceId)?.name ?? ALL_WORKPLACES_LABEL;
  const icon = workplaceId === null ? 'albums-outline' : 'storefront-outline';
  return (
    <Touchable
      aria-label={joinAccessibilityLabel('Workplace', name)}
      onPress={onPress}
      style={tw`shrink flex-row items-center gap-1.5 rounded-full border border-headerRule bg-headerControl px-3`}
    >
      {hasIcon && <Icon name={icon} size={17} color="onPrimary" />}
      <AppText variant="strong" color="onPrimary" isCompact numberOfLines={1} style={tw`shrink`}>
        {name}
      </AppText>
      <Icon name="chevron-down" size={16} color="onPrimary" />
    </Touchable>
  );
}
