import { useNavigation } from '@react-navigation/native';

import { listStatements } from '../../domain/reports/workplacePayouts';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describePayoutCheck } from '../../presenters/formatPayout';
import { joinAccessibilityLabel } from '../../utils/formatText';
import Grid from '../common/Grid';
import Icon from '../common/Icon';
import WorkplaceMarker from '../workplace/WorkplaceMarker';
import ShortcutTile from './ShortcutTile';

const MAX_COLUMN_COUNT = 3;

const STATUS_CAPTIONS = {
  unchecked: { caption: 'Not checked yet' },
  match: { caption: 'Matches', captionColor: 'accent' },
  partialMatch: { caption: 'Matches so far', captionColor: 'info' },
  mismatch: { caption: 'Payout differs', captionColor: 'warning' },
};

/**
 * Opens a month's statement and payout check. When several workplaces have one, each gets a tile for
 * its statement, which includes its check.
 */
export default function StatementShortcuts({ scope }) {
  const navigation = useNavigation();
  const { formatYen } = useYenFormatter();
  const statements = listStatements(useAppData(), scope).map(({ payoutCheck, ...statement }) => ({
    ...statement,
    status: payoutCheck ? describePayoutCheck(payoutCheck, formatYen).status : 'unchecked',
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
          leading={<Icon name="checkmark-circle-outline" size={16} />}
          title="Payout check"
          {...STATUS_CAPTIONS[statement.status]}
          onPress={() => navigation.navigate('PayoutForm', statement.scope)}
        />
      </Grid>
    );
  }

  function renderWorkplaceTile({ workplace, status, scope: workplaceScope }) {
    return (
      <ShortcutTile
        key={workplace.id}
        aria-label={joinAccessibilityLabel(
          'Pay statement',
          workplace.name,
          STATUS_CAPTIONS[status].caption,
        )}
        leading={<WorkplaceMarker workplace={workplace} size={8} />}
        title={workplace.name}
        {...(status === 'mismatch' ? STATUS_CAPTIONS.mismatch : { caption: 'Pay statement' })}
        onPress={() => navigation.navigate('Statement', workplaceScope)}
      />
    );
  }

  return (
    <Grid columnCount={Math.min(statements.length, MAX_COLUMN_COUNT)}>
      {statements.map(renderWorkplaceTile)}
    </Grid>
  );
}
