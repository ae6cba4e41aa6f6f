import { View } from 'react-native';

import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { listCommissionByCourse } from '../../presenters/breakdownRows';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Amount from '../common/Amount';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import LabelledGroup from '../common/LabelledGroup';
import ProgressBar from '../common/ProgressBar';

function CourseRow({ row: { label, detail, amountYen }, maxAmountYen }) {
  const { tw } = useTheme();
  const { formatSpokenYen } = useYenFormatter();
  return (
    <LabelledGroup
      label={joinAccessibilityLabel(label, detail, formatSpokenYen(amountYen))}
      style={tw`-mt-1 pb-1.5`}
    >
      <View style={tw`flex-row items-start gap-3`}>
        <AppText style={tw`min-w-1/2 flex-1`}>{label}</AppText>
        <Amount amountYen={amountYen} />
      </View>
      <Caption style={tw`mb-1`}>{detail}</Caption>
      <ProgressBar fraction={amountYen / maxAmountYen} color="chartGreen" />
    </LabelledGroup>
  );
}

/** `scope` must have a treatment. */
export default function CourseBars({ scope }) {
  const rows = listCommissionByCourse(useAppData(), scope);
  const maxAmountYen = Math.max(1, rows[0].amountYen);
  return rows.map((row) => <CourseRow key={row.key} row={row} maxAmountYen={maxAmountYen} />);
}
