import { countWorkplaceRecords, isLastUnarchivedWorkplace } from '../../domain/edits/workplaces';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { formatWorkplaceRecordCounts } from '../../presenters/workplaceSummary';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import { createDeletionDialog } from '../overlays/createDeletionDialog';
import { usePayDraft } from '../paySettings/usePayDraft';

export default function WorkplaceRemovalCard({ workplace: { id, name, archived } }) {
  const { exitForm } = usePayDraft();
  const appData = useAppData();
  const { archiveWorkplace, unarchiveWorkplace, deleteWorkplace } = useActions();
  const { blockTouches, showDialog, showToast } = useOverlays();

  if (isLastUnarchivedWorkplace(appData, id)) {
    return (
      <Notice
        icon="information-circle-outline"
        tone="neutral"
        message="This is your only workplace in use, so it cannot be archived or deleted. Add another one first."
      />
    );
  }

  function toggleArchived() {
    blockTouches();
    if (archived) {
      unarchiveWorkplace(id);
    } else {
      archiveWorkplace(id);
    }
    showToast({ message: `${name} ${archived ? 'unarchived' : 'archived'}` });
  }

  async function confirmDeletion() {
    const message = `Its ${formatWorkplaceRecordCounts(countWorkplaceRecords(appData, id))} will be deleted with it. This cannot be undone.`;
    const dialog = { ...createDeletionDialog('workplace', message), confirmationText: name };
    if (!(await showDialog(dialog))) return;
    exitForm();
    deleteWorkplace(id);
    showToast({ message: `${name} deleted` });
  }

  return (
    <ListCard>
      <ListRow
        icon={archived ? 'arrow-undo-outline' : 'file-tray-outline'}
        title={archived ? 'Unarchive workplace' : 'Archive workplace'}
        caption={
          archived ? 'Log work there again' : 'Stop logging work there, and keep it in reports'
        }
        trailing={null}
        onPress={toggleArchived}
      />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title="Delete workplace"
        caption="Remove it with all of its records"
        trailing={null}
        onPress={confirmDeletion}
      />
    </ListCard>
  );
}
