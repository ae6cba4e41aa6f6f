import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { formatInteger } from '../../utils/formatText';
import Card from '../common/Card';
import LedgerRow from '../common/LedgerRow';
import ProgressBar from '../common/ProgressBar';

/** Each row's bar is its amount against the largest. `getColor(row)` returns a colour role. */
export default function BreakdownCard({ title, caption, rows, getColor = () => 'chartGreen' }) {
  const { tw } = useTheme();
  const maxAmountYen = Math.max(1, ...rows.map((row) => row.amountYen));
  return (
    <Card title={title} caption={caption} style={tw`gap-0.5`}>
      {rows.map((row) => (
        <View key={row.key}>
          <LedgerRow line={{ ...row, detail: formatInteger(row.count), role: 'item' }} />
          <ProgressBar fraction={Math.max(0, row.amountYen) / maxAmountYen} color={getColor(row)} />
        </View>
      ))}
    </Card>
  );
}
