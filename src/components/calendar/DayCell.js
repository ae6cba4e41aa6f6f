import { StyleSheet, View } from 'react-native';

import { getDayOfMonth } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { getHolidayName } from '../../presenters/calendar/holidays';
import { describePayoutCheck } from '../../presenters/payout/formatPayout';
import { formatSpokenDate } from '../../utils/formatDate';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import WorkplaceMarker from '../workplace/WorkplaceMarker';

const TINTS = ['tintLight', 'tintMedium', 'tintStrong'];

const styles = StyleSheet.create({
  cell: { minHeight: 54, alignItems: 'center', borderRadius: 10, paddingVertical: 3 },
  markers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
});

/** Tints a day by the third of the month's best take-home that it reaches. */
function getAmountTone(takeHomeYen, maxTakeHomeYen) {
  if (takeHomeYen < 0) return { fill: 'warningFill', color: 'warning' };
  const level = takeHomeYen > 0 ? Math.ceil((takeHomeYen / maxTakeHomeYen) * TINTS.length) : 1;
  return { fill: TINTS[level - 1], color: 'onTint' };
}

function getMismatchIconProps(payoutMismatches) {
  return payoutMismatches.every((check) => check.isOffsetByMonth)
    ? { name: 'checkmark-circle', color: 'accent' }
    : { name: 'alert-circle', color: 'warning' };
}

/** `takeHomeYen` is undefined on a day without records. */
export default function DayCell({
  date,
  restDayColor,
  isToday,
  takeHomeYen,
  maxTakeHomeYen,
  workedWorkplaces = [],
  payoutMismatches = [],
  style,
  onPress,
}) {
  const { tw, colors } = useTheme();
  const { areAmountsHidden, formatSpokenYen } = useYenFormatter();
  const hasRecords = takeHomeYen !== undefined;
  const markers = workedWorkplaces.map((workplace, index) => (
    <WorkplaceMarker key={index} workplace={workplace} size={7} />
  ));
  const { fill, color } = getAmountTone(areAmountsHidden ? 0 : takeHomeYen, maxTakeHomeYen);
  const label = joinAccessibilityLabel(
    formatSpokenDate(date),
    hasRecords && `take-home ${formatSpokenYen(takeHomeYen)}`,
    markers.length > 0 && `at ${workedWorkplaces.map(({ name }) => name).join(' and ')}`,
    ...payoutMismatches.map((check) => describePayoutCheck(check, formatSpokenYen).text),
    getHolidayName(date),
  );

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={isToday ? 'Today' : undefined}
      onPress={onPress}
      style={[styles.cell, style, hasRecords && { backgroundColor: colors[fill] }]}
    >
      <AppText variant={isToday ? 'strong' : 'body'} color={restDayColor} isCompact>
        {getDayOfMonth(date)}
      </AppText>
      {hasRecords && (
        <Amount
          amountYen={takeHomeYen}
          format="formatYenDigits"
          variant="smallStrong"
          color={color}
          isCompact
        />
      )}
      {markers.length > 1 ? <View style={styles.markers}>{markers}</View> : markers}
      {isToday && <View style={tw`absolute -inset-px rounded-[11px] border-2 border-accent`} />}
      {payoutMismatches.length > 0 && (
        <View style={tw`absolute -right-px -top-px rounded-full bg-surface`}>
          <Icon size={14} {...getMismatchIconProps(payoutMismatches)} />
        </View>
      )}
    </Touchable>
  );
}
