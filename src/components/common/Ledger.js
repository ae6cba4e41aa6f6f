import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import LedgerRow from './LedgerRow';

/** Draws a rule between lines, except above the parts of an item. */
export default function Ledger({ lines, ruleColor = 'border' }) {
  const { tw } = useTheme();
  return (
    <View>
      {lines.map((line, index) => (
        <LedgerRow
          key={index}
          line={line}
          style={index > 0 && line.role !== 'part' && tw`border-t border-${ruleColor}`}
        />
      ))}
    </View>
  );
}
