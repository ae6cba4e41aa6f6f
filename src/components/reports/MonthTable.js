import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatMonthName, formatShortMonth } from '../../utils/formatDate';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import ListCard from '../common/ListCard';
import Touchable from '../common/Touchable';

const COLUMNS = [
  { name: 'withholdingYen', label: 'Withheld', variant: 'body' },
  { name: 'expensesYen', label: 'Expenses', variant: 'body' },
  { name: 'takeHomeYen', label: 'Take-home', variant: 'strong' },
];

function TableRow({ heading, renderCell, ...props }) {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-11 flex-row items-center gap-2`} {...props}>
      <View style={tw`w-10`}>{heading}</View>
      {COLUMNS.map((column) => (
        <View key={column.name} style={tw`flex-1 items-end`}>
          {renderCell(column)}
        </View>
      ))}
    </View>
  );
}

function MonthRow({ month: { period, hasRecords, totals }, onPress }) {
  const { formatSpokenYen } = useYenFormatter();
  const spokenCells = hasRecords
    ? COLUMNS.map(({ name, label }) => `${label} ${formatSpokenYen(totals[name])}`)
    : ['no records'];

  function renderCell({ name, variant }) {
    if (!hasRecords) return <Caption isCompact>–</Caption>;
    const color = totals[name] < 0 ? 'warning' : 'text';
    return (
      <Amount
        amountYen={totals[name]}
        format="formatYenDigits"
        variant={variant}
        color={color}
        isCompact
      />
    );
  }

  return (
    <Touchable
      aria-label={joinAccessibilityLabel(formatMonthName(period), ...spokenCells)}
      onPress={onPress}
    >
      <TableRow
        heading={<AppText isCompact>{formatShortMonth(period)}</AppText>}
        renderCell={renderCell}
      />
    </Touchable>
  );
}

function renderHeading({ label }) {
  return (
    <AppText variant="small" color="muted" isCompact>
      {label}
    </AppText>
  );
}

export default function MonthTable({ months, onSelectMonth }) {
  return (
    <ListCard>
      <TableRow
        aria-hidden
        heading={renderHeading({ label: 'Month' })}
        renderCell={renderHeading}
      />
      {months.map((month) => (
        <MonthRow key={month.period} month={month} onPress={() => onSelectMonth(month.period)} />
      ))}
    </ListCard>
  );
}
