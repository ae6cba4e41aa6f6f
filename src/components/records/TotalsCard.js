import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../hooks/useTheme';
import { describeRecordTotals } from '../../presenters/records/recordTotals';
import Caption from '../common/Caption';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Grid from '../common/Grid';

export default function TotalsCard({ totals, filter }) {
  const { tw } = useTheme();
  const hasLargeText = useHasLargeText();
  const { figures, note } = describeRecordTotals(totals, filter);
  const columnCount = hasLargeText || figures.length === 1 ? 1 : 2;
  return (
    <Card style={tw`gap-2 py-3`}>
      {figures.length > 0 && (
        <Grid columnCount={columnCount}>
          {figures.map(({ label, amountYen }, index) => (
            <Figure
              key={label}
              label={label}
              amountYen={amountYen}
              variant="subheading"
              color={amountYen < 0 ? 'warning' : 'accent'}
              style={index % columnCount === 1 && tw`items-end`}
            />
          ))}
        </Grid>
      )}
      {note !== '' && <Caption>{note}</Caption>}
    </Card>
  );
}
