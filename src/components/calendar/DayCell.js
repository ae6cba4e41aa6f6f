import { View } from 'react-native';

import { getDayOfMonth } from '../../domain/dates';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describePayoutCheck } from '../../presenters/formatPayout';
import { formatSpokenDate } from '../../utils/formatDate';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const TINTS = ['tintLight', 'tintMedium', 'tintStrong'];

/** Tints a day by the third of the month's best take-home that it reaches. */
function getAmountTone(takeHomeYen, maxTakeHomeYen) {
  if (takeHomeYen < 0) return { fill: 'warningFill', color: 'warning' };
  const level = takeHomeYen > 0 ? Math.ceil((takeHomeYen / maxTakeHomeYen) * TINTS.length) : 1;
  return { fill: TINTS[level - 1], color: 'onTint' };
}

/** `takeHomeYen` is undefined on a day without records. */
export default function DayCell({
  date,
  weekendColor,
  isToday,
  takeHomeYen,
  maxTakeHomeYen,
  payoutCheck,
  onPress,
}) {
  const { tw } = useTheme();
  const { areAmountsHidden, formatSpokenYen } = useYenFormatter();
  const hasRecords = takeHomeYen !== undefined;
  const hasPayoutDifference = payoutCheck !== undefined && payoutCheck.differenceYen !== 0;
  const { fill, color } = getAmountTone(areAmountsHidden ? 0 : takeHomeYen, maxTakeHomeYen);
  const label = joinAccessibilityLabel(
    formatSpokenDate(date),
    hasRecords && `take-home ${formatSpokenYen(takeHomeYen)}`,
    hasPayoutDifference && describePayoutCheck(payoutCheck, formatSpokenYen).text,
  );

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={isToday ? 'Today' : undefined}
      onPress={onPress}
    >
      <View
        style={tw.style(
          'm-[1.5px] min-h-13.5 items-center rounded-[10px] px-0.5 py-1.5',
          hasRecords && `bg-${fill}`,
        )}
      >
        <AppText
          variant={isToday ? 'strong' : 'body'}
          color={hasRecords ? 'text' : weekendColor}
          isCompact
        >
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
      </View>
      {isToday && <View style={tw`absolute inset-0 rounded-field border-2 border-accent`} />}
      {hasPayoutDifference && (
        <View style={tw`absolute right-0 top-0 rounded-full bg-surface`}>
          <Icon name="alert-circle" size={15} color="warning" />
        </View>
      )}
    </Touchable>
  );
}
