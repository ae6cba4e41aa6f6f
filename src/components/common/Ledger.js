import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import LedgerRow from './LedgerRow';

const SUM_ROLES = ['subtotal', 'total'];

function hasAdjacentControls(lines) {
  const isControl = (line) => Boolean(line.onPress ?? line.listParts);
  return lines.some((line, index) => index > 0 && isControl(line) && isControl(lines[index - 1]));
}

function ExpandableRow({ line, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LedgerRow line={{ ...line, isOpen, onPress: () => setIsOpen(!isOpen) }} {...rowProps} />
      {isOpen &&
        line
          .listParts()
          .map((part, index) => (
            <LedgerRow key={index} line={{ ...part, role: 'part' }} {...rowProps} />
          ))}
    </>
  );
}

/**
 * Shows ledger lines, with a rule above each sum. A line with `onPress` is a control, and a line
 * with `listParts()` opens them on a tap, and computes them only then. `hasChevronColumn`
 * suits a ledger that is mostly controls.
 */
export default function Ledger({ lines, ruleColor = 'border', hasChevronColumn }) {
  const { tw } = useTheme();
  const isDense = !hasChevronColumn && !hasAdjacentControls(lines);
  return (
    <View style={tw`py-2`}>
      {lines.map((line, index) => {
        const Row = line.listParts ? ExpandableRow : LedgerRow;
        const hasRule = index > 0 && SUM_ROLES.includes(line.role);
        return (
          <Fragment key={`${index} ${line.label}`}>
            {hasRule && <View style={tw`my-1 h-px bg-${ruleColor}`} />}
            <Row line={line} isDense={isDense} hasChevronColumn={hasChevronColumn} />
          </Fragment>
        );
      })}
    </View>
  );
}
