import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAppData } from '../../hooks/useAppStore';
import { listReportLines } from '../../presenters/reports/reportLedger';
import LedgerCard from '../common/LedgerCard';

export default function ReportLedger({ report }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const lines = listReportLines(useAppData(), report, {
    isOpen,
    onToggle: () => setIsOpen(!isOpen),
    onPressExpenses: () => navigation.navigate('Records', { ...report.scope, kind: 'expense' }),
  });
  return <LedgerCard lines={lines} />;
}
