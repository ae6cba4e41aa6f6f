import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import LedgerRow from './LedgerRow';

const SUM_ROLES = ['subtotal', 'total'];

function ExpandableRow({ line, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LedgerRow
        line={{ ...line, onPress: () => setIsOpen(!isOpen) }}
        isOpen={isOpen}
        {...rowProps}
      />
      {isOpen &&
        (line.parts ?? line.listParts()).map((part, index) => (
          <LedgerRow key={index} line={{ ...part, role: 'part' }} {...rowProps} />
        ))}
    </>
  );
}

/**
 * Shows ledger lines, with a rule above each sum. A line with `onPress` is a control, and a line
 * with `parts` opens them on a tap; `listParts()` computes them only then. `hasChevronColumn`
 * suits a ledger that is mostly controls.
 */
export default function Ledger({ lines, ruleColor = 'border', hasChevronColumn }) {
  const { tw } = useTheme();
  return (
    <View style={tw`py-2`}>
      {lines.map((line, index) => {
        const Row = line.parts?.length > 0 || line.listParts ? ExpandableRow : LedgerRow;
        const hasRule = index > 0 && SUM_ROLES.includes(line.role);
        return (
          <Fragment key={index}>
            {hasRule && <View style={tw`my-1 h-px bg-${ruleColor}`} />}
            <Row line={line} hasChevronColumn={hasChevronColumn} />
          </Fragment>
        );
      })}
    </View>
  );
}
