import DividedList from './DividedList';
import LedgerRow from './LedgerRow';

export default function Ledger({ lines, ruleColor }) {
  return (
    <DividedList ruleColor={ruleColor}>
      {lines.map((line, index) => (
        <LedgerRow key={index} line={line} />
      ))}
    </DividedList>
  );
}
