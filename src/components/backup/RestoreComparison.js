import { formatAppDataSummary } from '../../presenters/backupCaptions';
import DividedList from '../common/DividedList';
import ListRow from '../common/ListRow';

export default function RestoreComparison({ currentAppData, nextAppData }) {
  return (
    <DividedList>
      {currentAppData && (
        <ListRow title="On this phone now" caption={formatAppDataSummary(currentAppData)} />
      )}
      <ListRow title="After restoring" caption={formatAppDataSummary(nextAppData)} />
    </DividedList>
  );
}
