import Caption from '../../components/common/Caption';
import ReceiptLayout from '../../components/receipt/ReceiptLayout';
import { buildTaxSummaryHtml } from '../../exports/taxSummaryHtml';
import { useAppData } from '../../hooks/useAppStore';
import { buildTaxSummary, TAX_SUMMARY_NOTICE } from '../../presenters/taxSummary';

export default function TaxSummaryScreen({ route }) {
  const { year } = route.params;
  const appData = useAppData();
  const { netIncome, sections } = buildTaxSummary(appData, year);
  return (
    <ReceiptLayout
      title="Tax summary"
      subtitle={`${year} · All workplaces`}
      headline={netIncome}
      sections={sections}
      pdfFile={{
        fileName: `tedori-tax-summary-${year}.pdf`,
        createHtml: () => buildTaxSummaryHtml(appData, year),
      }}
    >
      <Caption>{TAX_SUMMARY_NOTICE}</Caption>
    </ReceiptLayout>
  );
}
