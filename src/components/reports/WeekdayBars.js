import { View } from 'react-native';

import { listWeekdayAverages } from '../../domain/reports/averages';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { WEEKDAY_LABELS } from '../../presenters/labels';
import { formatQuantity, joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import LabelledGroup from '../common/LabelledGroup';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 56;

function getBarClasses(amountYen, maxAmountYen) {
  if (amountYen === null) return 'bg-border';
  if (amountYen < 0) return 'bg-warning';
  return amountYen === maxAmountYen ? 'bg-accent' : 'bg-chartGreen opacity-65';
}

function WeekdayColumn({ label, average: { workedDayCount, takeHomePerDayYen }, maxAmountYen }) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  const isWorked = workedDayCount > 0;
  const fraction = isWorked ? takeHomePerDayYen / maxAmountYen : 0;
  const spokenValue = isWorked
    ? `${formatSpokenYen(takeHomePerDayYen)} over ${formatQuantity(workedDayCount, 'day')}`
    : 'not worked';
  return (
    <LabelledGroup
      label={joinAccessibilityLabel(label, spokenValue)}
      style={tw`flex-1 items-center gap-0.5`}
    >
      {isWorked && (
        <Amount amountYen={takeHomePerDayYen} format="formatYenDigits" variant="small" isCompact />
      )}
      <View
        style={[
          tw`w-5 rounded-t ${getBarClasses(takeHomePerDayYen, maxAmountYen)}`,
          { height: Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT) },
        ]}
      />
      <AppText variant="small" color="muted" isCompact>
        {label}
      </AppText>
    </LabelledGroup>
  );
}

/** `days` are entries of listDays. */
export default function WeekdayBars({ days }) {
  const { tw } = useTheme();
  const averages = listWeekdayAverages(useAppData(), days);
  const maxAmountYen = Math.max(1, ...averages.map((average) => average.takeHomePerDayYen ?? 0));
  return (
    <View style={tw`-mx-2 flex-row items-end gap-0.5`}>
      {WEEKDAY_LABELS.map((label, weekdayIndex) => (
        <WeekdayColumn
          key={label}
          label={label}
          average={averages[weekdayIndex]}
          maxAmountYen={maxAmountYen}
        />
      ))}
    </View>
  );
}
