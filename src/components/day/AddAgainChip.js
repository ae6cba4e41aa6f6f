import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { CUSTOMER_TYPE_LABELS } from '../../presenters/labels';
import { joinCaption } from '../../utils/formatText';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

// In a narrower window, at a font scale of 1, the course's name needs the icon's room.
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

// Courses mostly differ by the minutes at the end of their names.
const LINE_PROPS = { isCompact: true, numberOfLines: 1, ellipsizeMode: 'middle' };

export default function AddAgainChip({ combination: { course, customerType, options }, onPress }) {
  const { tw } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WINDOW_WIDTH_FOR_ICON;
  const customerLabel = CUSTOMER_TYPE_LABELS[customerType];
  const optionsText = joinCaption(...options.map((option) => option.name));
  return (
    <Touchable
      aria-label={`Add ${joinCaption(course.name, customerLabel, optionsText)}`}
      onPress={onPress}
      style={tw`grow flex-row items-center gap-1 rounded-field border border-border px-2 py-1`}
    >
      {hasIcon && <Icon name="add" size={16} />}
      <View style={tw`flex-1`}>
        <AppText variant="caption" {...LINE_PROPS}>
          {course.name}
        </AppText>
        <AppText variant="small" color="muted" {...LINE_PROPS}>
          {hasIcon ? customerLabel : `+ ${customerLabel}`}
        </AppText>
        {options.length > 0 && (
          <AppText variant="small" color="muted" {...LINE_PROPS}>
            {optionsText}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
