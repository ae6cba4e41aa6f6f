import { useTheme } from '../../hooks/useTheme';
import Card from './Card';
import Ledger from './Ledger';

export default function LedgerCard({ lines }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`py-0`}>
      <Ledger lines={lines} />
    </Card>
  );
}
