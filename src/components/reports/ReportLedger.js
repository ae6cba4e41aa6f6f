import { useNavigation } from '@react-navigation/native';

import { useAppData } from '../../hooks/useAppStore';
import { listReportLines } from '../../presenters/reportLedger';
import LedgerCard from '../common/LedgerCard';

export default function ReportLedger({ report }) {
  const navigation = useNavigation();
  const openExpenses = () => navigation.navigate('Records', { ...report.scope, kind: 'expense' });
  return <LedgerCard lines={listReportLines(useAppData(), report, openExpenses)} />;
}
