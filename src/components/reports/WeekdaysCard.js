import { View } from 'react-native';

import { listDays } from '../../domain/pay/days';
import { calculateDailyAverage, listWeekdayAverages } from '../../domain/reports/averages';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { WEEKDAY_LABELS } from '../../presenters/labels';
import { formatDailyAverage } from '../../presenters/reports/reportFigures';
import { formatQuantity, joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Card from '../common/Card';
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

/** Renders nothing for a `scope` without a worked day. */
export default function WeekdaysCard({ scope }) {
  const { tw } = useTheme();
  const appData = useAppData();
  const { formatYen } = useYenFormatter();
  const days = listDays(appData, scope);
  const dailyAverage = calculateDailyAverage(appData, days);
  if (dailyAverage.workedDayCount === 0) return null;

  const averages = listWeekdayAverages(appData, days);
  const maxAmountYen = Math.max(1, ...averages.map((average) => average.takeHomePerDayYen ?? 0));
  return (
    <Card
      title="Average take-home by weekday"
      caption={formatDailyAverage(dailyAverage, formatYen)}
    >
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
    </Card>
  );
}
