import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatMonthName, formatShortMonth } from '../../utils/formatDate';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Touchable from '../common/Touchable';

const COLUMNS = [
  { name: 'withholdingYen', label: 'Withheld', variant: 'body' },
  { name: 'expensesYen', label: 'Expenses', variant: 'body' },
  { name: 'takeHomeYen', label: 'Take-home', variant: 'strong' },
];
const ROW_CLASSES = 'min-h-11 flex-row items-center gap-2';

function HeadingRow() {
  const { tw } = useTheme();
  const textProps = { variant: 'small', color: 'muted', isCompact: true };
  return (
    <View aria-hidden style={tw.style(ROW_CLASSES)}>
      <AppText {...textProps} style={tw`w-11`}>
        Month
      </AppText>
      {COLUMNS.map(({ label }) => (
        <AppText key={label} {...textProps} style={tw`flex-1 text-right`}>
          {label}
        </AppText>
      ))}
    </View>
  );
}

function MonthRow({ month: { period, hasRecords, totals }, onPress }) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  const spokenCells = hasRecords
    ? COLUMNS.map(({ name, label }) => `${label} ${formatSpokenYen(totals[name])}`)
    : ['no records'];

  function renderCell({ name, variant }) {
    const color = totals[name] < 0 ? 'warning' : 'text';
    return (
      <View key={name} style={tw`flex-1 items-end`}>
        <Amount
          amountYen={totals[name]}
          format="formatYenDigits"
          variant={variant}
          color={color}
          isCompact
        />
      </View>
    );
  }

  return (
    <Touchable
      aria-label={joinAccessibilityLabel(formatMonthName(period), ...spokenCells)}
      onPress={onPress}
      style={tw.style(ROW_CLASSES, 'border-t border-border')}
    >
      <AppText isCompact style={tw`w-11`}>
        {formatShortMonth(period)}
      </AppText>
      {hasRecords ? (
        COLUMNS.map(renderCell)
      ) : (
        <AppText color="muted" isCompact style={tw`flex-1 text-right`}>
          –
        </AppText>
      )}
    </Touchable>
  );
}

/** It is below the first screen, so it mounts after that screen is drawn. */
export default function MonthTable({ months, onSelectMonth }) {
  const { tw } = useTheme();
  const shouldRender = useDeferredValue(true, false);
  if (!shouldRender) return null;

  return (
    <Card style={tw`gap-0 py-0`}>
      <HeadingRow />
      {months.map((month) => (
        <MonthRow key={month.period} month={month} onPress={() => onSelectMonth(month.period)} />
      ))}
    </Card>
  );
}
