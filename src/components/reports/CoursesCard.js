import { View } from 'react-native';

import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useTruncatedList } from '../../hooks/useTruncatedList';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { listCommissionByCourse } from '../../presenters/reports/breakdownRows';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Caption from '../common/Caption';
import Card from '../common/Card';
import LabelledGroup from '../common/LabelledGroup';
import ProgressBar from '../common/ProgressBar';

const COLLAPSED_ROW_COUNT = 3;

function CourseRow({ row: { label, detail, amountYen }, maxAmountYen }) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  return (
    <LabelledGroup label={joinAccessibilityLabel(label, detail, formatSpokenYen(amountYen))}>
      <View style={tw`flex-row items-start gap-3`}>
        <AppText style={tw`min-w-1/2 flex-1`}>{label}</AppText>
        <Amount amountYen={amountYen} />
      </View>
      <Caption style={tw`mb-1`}>{detail}</Caption>
      <ProgressBar fraction={amountYen / maxAmountYen} color="chartGreen" />
    </LabelledGroup>
  );
}

/** The courses that paid the most. Renders nothing for a `scope` without treatments. */
export default function CoursesCard({ scope }) {
  const { tw } = useTheme();
  const rows = listCommissionByCourse(useAppData(), scope);
  const { visibleItems, isTruncated, showAll } = useTruncatedList(rows, COLLAPSED_ROW_COUNT);
  if (rows.length === 0) return null;

  const maxAmountYen = Math.max(1, rows[0].amountYen);
  return (
    <Card title="Commission by course">
      {visibleItems.map((row) => (
        <CourseRow key={row.key} row={row} maxAmountYen={maxAmountYen} />
      ))}
      {isTruncated && (
        <Button
          variant="text"
          label={`Show all ${rows.length} courses`}
          style={tw`-mb-3 -mt-2`}
          onPress={showAll}
        />
      )}
    </Card>
  );
}
