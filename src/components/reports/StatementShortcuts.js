import { useNavigation } from '@react-navigation/native';

import { listStatements } from '../../domain/reports/workplacePayouts';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { describePayoutCheck, formatPayoutDifference } from '../../presenters/formatPayout';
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
  mismatch: { caption: 'Some days differ', captionColor: 'warning' },
};

function getCheckCaption(payoutCheck, formatYen) {
  if (!payoutCheck) return STATUS_CAPTIONS.unchecked;
  const { differenceYen } = payoutCheck;
  if (differenceYen === 0)
    return STATUS_CAPTIONS[describePayoutCheck(payoutCheck, formatYen).status];
  return { caption: formatPayoutDifference(differenceYen, formatYen), captionColor: 'warning' };
}

/**
 * Opens a month's statement and payout check. When several workplaces have one, each gets a tile for
 * its statement, which includes its check.
 */
export default function StatementShortcuts({ scope }) {
  const navigation = useNavigation();
  const { formatYen } = useYenFormatter();
  const statements = listStatements(useAppData(), scope).map(({ payoutCheck, ...statement }) => ({
    ...statement,
    checkCaption: getCheckCaption(payoutCheck, formatYen),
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
          {...statement.checkCaption}
          onPress={() => navigation.navigate('PayoutForm', statement.scope)}
        />
      </Grid>
    );
  }

  function renderWorkplaceTile({ workplace, checkCaption, scope: workplaceScope }) {
    return (
      <ShortcutTile
        key={workplace.id}
        aria-label={joinAccessibilityLabel('Pay statement', workplace.name, checkCaption.caption)}
        leading={<WorkplaceMarker workplace={workplace} size={8} />}
        title={workplace.name}
        {...(checkCaption.captionColor === 'warning' ? checkCaption : { caption: 'Pay statement' })}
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
