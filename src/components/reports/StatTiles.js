import { useTheme } from '../../hooks/useTheme';
import { formatInteger, joinAccessibilityLabel } from '../../utils/formatText';
import AppText from '../common/AppText';
import Caption from '../common/Caption';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Grid from '../common/Grid';
import LabelledGroup from '../common/LabelledGroup';

const COUNT_LABELS = {
  treatmentCount: 'Treatments',
  nominationCount: 'Nominations',
  workedDayCount: 'Days worked',
};

const AVERAGE_LABELS = {
  takeHomePerDayYen: 'Take-home a day',
  commissionPerHourYen: 'Commission an hour',
};

export default function StatTiles({ totals, averages }) {
  const { tw } = useTheme();
  const tileStyle = tw`grow px-1 py-2.5`;
  const averageEntries = Object.entries(AVERAGE_LABELS).filter(([name]) => averages[name] !== null);
  return (
    <>
      <Grid columnCount={3}>
        {Object.entries(COUNT_LABELS).map(([name, label]) => (
          <Card key={name} style={tileStyle}>
            <LabelledGroup
              label={joinAccessibilityLabel(label, formatInteger(totals[name]))}
              style={tw`items-center`}
            >
              <Caption isCompact>{label}</Caption>
              <AppText variant="subheading">{formatInteger(totals[name])}</AppText>
            </LabelledGroup>
          </Card>
        ))}
      </Grid>
      {averageEntries.length > 0 && (
        <Grid columnCount={averageEntries.length}>
          {averageEntries.map(([name, label]) => (
            <Card key={name} style={tileStyle}>
              <Figure
                label={label}
                amountYen={averages[name]}
                variant="subheading"
                style={tw`items-center`}
              />
            </Card>
          ))}
        </Grid>
      )}
    </>
  );
}
