import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { listStatements } from '../../domain/reports/payout/workplacePayouts';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describePayoutCheck, formatPayoutDifference } from '../../presenters/payout/formatPayout';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Grid from '../common/Grid';
import Icon from '../common/Icon';
import WorkplaceMarker from '../workplace/WorkplaceMarker';
import ShortcutTile from './ShortcutTile';

// The window width that each workplace's tile needs for its title.
const MIN_COLUMN_WIDTH = 124;

const STATUS_SUMMARIES = {
  match: { caption: 'Matches' },
  partialMatch: { caption: 'Matches so far' },
  mismatch: { warning: 'Some days differ' },
};

/** Returns a tile's `{ caption }`, or its `{ warning }`, for a result of checkPayout. */
function summarizeCheck(payoutCheck, formatYen) {
  if (!payoutCheck) return { caption: 'Not checked yet' };
  const { differenceYen } = payoutCheck;
  if (differenceYen !== 0) return { warning: formatPayoutDifference(differenceYen, formatYen) };
  return STATUS_SUMMARIES[describePayoutCheck(payoutCheck, formatYen).status];
}

/** One workplace's two tiles, joined into a column. */
function WorkplaceShortcuts({ workplace, scope, summary }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const summaryText = summary.warning ?? summary.caption;
  return (
    <>
      <ShortcutTile
        aria-label={joinAccessibilityLabel('Pay statement', workplace.name)}
        leading={<WorkplaceMarker workplace={workplace} size={8} />}
        title="Statement"
        caption={workplace.name}
        style={tw`grow-0 rounded-b-none border-b-0 pb-1 pt-1.5`}
        onPress={() => navigation.navigate('Statement', scope)}
      />
      <ShortcutTile
        aria-label={joinAccessibilityLabel('Payout check', workplace.name, summaryText)}
        title="Payout"
        {...summary}
        style={tw`rounded-t-none pb-1.5 pt-1`}
        onPress={() => navigation.navigate('PayoutForm', scope)}
      />
    </>
  );
}

/** Opens a month's statement and payout check, for each workplace that has one. */
export default function StatementShortcuts({ scope }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { formatYen } = useYenFormatter();
  const statements = listStatements(useAppData(), scope).map(({ payoutCheck, ...statement }) => ({
    ...statement,
    summary: summarizeCheck(payoutCheck, formatYen),
  }));
  if (statements.length === 0) return null;

  if (statements.length === 1) {
    const [statement] = statements;
    return (
      <Grid>
        <ShortcutTile
          leading={<Icon name="receipt-outline" size={16} />}
          title="Pay statement"
          caption="What the salon owes"
          onPress={() => navigation.navigate('Statement', statement.scope)}
        />
        <ShortcutTile
          leading={<Icon name="wallet-outline" size={16} />}
          title="Payout check"
          {...statement.summary}
          onPress={() => navigation.navigate('PayoutForm', statement.scope)}
        />
      </Grid>
    );
  }

  const maxColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  return (
    <Grid columnCount={Math.min(statements.length, maxColumnCount)}>
      {statements.map((statement) => (
        <WorkplaceShortcuts key={statement.workplace.id} {...statement} />
      ))}
    </Grid>
  );
}
