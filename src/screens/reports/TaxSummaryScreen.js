import Button from '../../components/common/Button';
import Caption from '../../components/common/Caption';
import EmptyCard from '../../components/common/EmptyCard';
import ListCard from '../../components/common/ListCard';
import ListRow from '../../components/common/ListRow';
import ReceiptLayout from '../../components/receipt/ReceiptLayout';
import FilingChecksCard from '../../components/tax/FilingChecksCard';
import { useOpenMonthTotals } from '../../components/tax/useOpenMonthTotals';
import { useYearSubtitle } from '../../components/tax/useYearSubtitle';
import { listEndedMonths } from '../../domain/edits/monthTotals';
import { buildFileName } from '../../exports/fileName';
import { buildTaxSummaryHtml } from '../../exports/taxSummaryHtml';
import { useAppData, useToday } from '../../hooks/useAppStore';
import { EMPTY_PERIOD_MESSAGE } from '../../presenters/messages';
import { buildTaxSummary, TAX_SUMMARY_NOTICE } from '../../presenters/tax/taxSummary';

/** Takes `{ period }` for a year. */
export default function TaxSummaryScreen({ navigation, route }) {
  const year = route.params.period;
  const appData = useAppData();
  const hasEndedMonth = listEndedMonths(year, useToday()).length > 0;
  const yearSubtitle = useYearSubtitle(year);
  const openMonthTotals = useOpenMonthTotals(year);
  const { figures, netIncome, sections } = buildTaxSummary(appData, year);

  function linkToRecords({ recordFilter, ...line }) {
    if (!recordFilter) return line;
    return { ...line, onPress: () => navigation.navigate('Records', recordFilter) };
  }

  const linkedSections = sections.map((section) => ({
    ...section,
    lines: section.lines.map(linkToRecords),
    hasChevronColumn: true,
  }));
  const scope = { period: year, workplaceId: null };
  const pdfFile = {
    fileName: buildFileName(appData, scope, { subject: 'tax-summary', extension: 'pdf' }),
    createHtml: () => buildTaxSummaryHtml(appData, year),
  };

  return (
    <ReceiptLayout
      title="Tax summary"
      {...yearSubtitle}
      headline={netIncome}
      lead={
        figures.isEmpty ? (
          <EmptyCard message={EMPTY_PERIOD_MESSAGE} />
        ) : (
          <FilingChecksCard figures={figures} />
        )
      }
      sections={figures.isEmpty ? [] : linkedSections}
      pdfFile={figures.isEmpty ? null : pdfFile}
      primaryAction={
        <Button
          icon="book-outline"
          label="Export books"
          onPress={() => navigation.navigate('BooksExport', { period: year })}
        />
      }
    >
      {hasEndedMonth && (
        <ListCard>
          <ListRow
            icon="calendar-outline"
            title="Months before Tedori"
            caption="Enter or correct their totals"
            onPress={openMonthTotals}
          />
        </ListCard>
      )}
      <Caption>{TAX_SUMMARY_NOTICE}</Caption>
    </ReceiptLayout>
  );
}
