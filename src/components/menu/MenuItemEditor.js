import { useNavigation, useRoute } from '@react-navigation/native';

import { isMenuItemInUse } from '../../domain/edits/menu';
import { useActions, useAppData, useWorkplace } from '../../hooks/useAppStore';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { useOverlays } from '../../hooks/useOverlays';
import { useScreenForm } from '../../hooks/useScreenForm';
import Caption from '../common/Caption';
import FormScreen from '../layout/FormScreen';
import { createDeletionDialog } from '../overlays/createDeletionDialog';
import { MENU_KINDS } from './menuKinds';

function createRemovalDialog(noun, isInUse) {
  if (!isInUse) return createDeletionDialog(noun, 'No treatment uses it.');
  return {
    icon: 'file-tray-outline',
    title: `Archive this ${noun}?`,
    message:
      'Treatments use it, so it is archived instead of deleted. They stay as they are, and you can bring it back.',
    confirmLabel: 'Archive',
  };
}

/** The form around a course's or an option's fields. The route has `{ workplaceId, itemId }`. */
export default function MenuItemEditor({ collectionName, createSchema, toFormValues, children }) {
  const navigation = useNavigation();
  const { workplaceId, itemId: id } = useRoute().params;
  const appData = useAppData();
  const workplace = useWorkplace(workplaceId);
  const storedItem = useInitialRecord(collectionName, id);
  const { addMenuItem, updateMenuItem, deleteMenuItem } = useActions();
  const { showDialog, showToast } = useOverlays();
  const { noun } = MENU_KINDS[collectionName];

  const screenForm = useScreenForm({
    getSchema: (values) => createSchema(values, storedItem?.name),
    getDefaultValues: () => toFormValues(storedItem ?? {}),
    onSave(fields) {
      if (storedItem) {
        updateMenuItem({ collectionName, id, fields });
      } else {
        addMenuItem({ collectionName, workplaceId, fields });
      }
      showToast({ message: `${fields.name} ${storedItem ? 'saved' : 'added'}` });
      navigation.goBack();
    },
  });

  async function confirmRemoval() {
    const isInUse = isMenuItemInUse(appData, { collectionName, id });
    if (!(await showDialog(createRemovalDialog(noun, isInUse)))) return;
    deleteMenuItem({ collectionName, id });
    showToast({ message: `${storedItem.name} ${isInUse ? 'archived' : 'deleted'}`, canUndo: true });
    screenForm.exitForm();
  }

  return (
    <FormScreen
      screenForm={screenForm}
      title={storedItem ? `Edit ${noun}` : `New ${noun}`}
      subtitle={workplace.name}
      deleteAction={storedItem && { label: `Delete ${noun}`, onPress: confirmRemoval }}
    >
      {children}
      {storedItem && <Caption>Treatments that you have already logged stay as they are.</Caption>}
    </FormScreen>
  );
}
