import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { listCustomerTypeShares } from '../../presenters/reports/reportFigures';
import { formatInteger, joinAccessibilityLabel } from '../../utils/formatText';
import RingChart from '../charts/RingChart';
import AppText from '../common/AppText';
import Card from '../common/Card';
import LabelledGroup from '../common/LabelledGroup';

const CUSTOMER_TYPE_COLORS = { regular: 'gold', nominated: 'info', free: 'chartGreen' };

/** `totals` must have a treatment. */
export default function CustomerTypesCard({ totals }) {
  const { tw } = useTheme();
  const shares = listCustomerTypeShares(totals).map((share) => ({
    ...share,
    color: CUSTOMER_TYPE_COLORS[share.customerType],
  }));
  return (
    <Card style={tw`flex-row flex-wrap items-center justify-center gap-4 py-3`}>
      <RingChart segments={shares}>
        <AppText variant="subheading" isCompact>
          {formatInteger(totals.treatmentCount)}
        </AppText>
        <AppText variant="small" isCompact style={tw`-mt-1`}>
          {totals.treatmentCount === 1 ? 'visit' : 'visits'}
        </AppText>
      </RingChart>
      <View style={tw`max-w-full grow gap-1`}>
        <AppText role="heading" variant="title">
          Who you saw
        </AppText>
        {shares.map(({ label, shareText, color }) => (
          <LabelledGroup
            key={label}
            label={joinAccessibilityLabel(label, shareText)}
            style={tw`flex-row items-center gap-1.5`}
          >
            <View style={tw`h-2.5 w-2.5 rounded-full bg-${color}`} />
            <AppText style={tw`shrink grow`}>{label}</AppText>
            <AppText>{shareText}</AppText>
          </LabelledGroup>
        ))}
      </View>
    </Card>
  );
}
