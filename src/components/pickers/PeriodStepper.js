import { AccessibilityInfo, View } from 'react-native';

import { getPeriodUnit, offsetPeriod } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import { formatPeriod } from '../../presenters/formatPeriod';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';

/** The title of a month or a year between two arrows. */
export default function PeriodStepper({ period, onChange, onPressTitle }) {
  const { tw } = useTheme();
  const unit = getPeriodUnit(period);
  const title = (
    <AppText variant="title" isCompact>
      {formatPeriod(period)}
    </AppText>
  );

  function stepPeriod(offset) {
    const nextPeriod = offsetPeriod(period, offset);
    onChange(nextPeriod);
    AccessibilityInfo.announceForAccessibility(formatPeriod(nextPeriod));
  }

  return (
    <View style={tw`flex-row items-center justify-between`}>
      <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => stepPeriod(-1)} />
      {onPressTitle ? (
        <Touchable
          aria-label={`${formatPeriod(period)}, choose a ${unit}`}
          onPress={onPressTitle}
          style={tw`flex-row items-center gap-1 pl-3 pr-1`}
        >
          {title}
          <Icon name="caret-down" size={12} color="muted" />
        </Touchable>
      ) : (
        title
      )}
      <IconButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => stepPeriod(1)} />
    </View>
  );
}
