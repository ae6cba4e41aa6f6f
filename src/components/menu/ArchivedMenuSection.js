import { listArchivedMenuItems } from '../../domain/edits/menu';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useOverlays } from '../../hooks/useOverlays';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import InlineAction from '../common/InlineAction';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import { MENU_KINDS } from './menuKinds';

export default function ArchivedMenuSection({ collectionName, workplaceId }) {
  const { formatYen } = useYenFormatter();
  const { updateMenuItem } = useActions();
  const { blockTouches, showToast } = useOverlays();
  const items = listArchivedMenuItems(useAppData(), collectionName, workplaceId);
  if (items.length === 0) return null;

  function unarchiveItem({ id, name }) {
    blockTouches();
    updateMenuItem({ collectionName, id, fields: { archived: false } });
    showToast({ message: `${name} is back on the menu` });
  }

  function renderUnarchiveAction(item) {
    return (
      <InlineAction
        label="Unarchive"
        aria-label={`Unarchive ${item.name}`}
        onPress={() => unarchiveItem(item)}
      />
    );
  }

  return (
    <Section title="Archived" count={items.length}>
      <ListCard>
        {items.map((item) => (
          <ListRow
            key={item.id}
            title={item.name}
            caption={MENU_KINDS[collectionName].formatCaption(item, formatYen)}
            trailing={renderUnarchiveAction(item)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
