import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { listActiveMenuItems } from '../../domain/edits/menu';
import { useActions, useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { formatFixedPayCaption } from '../../presenters/workplaceSummary';
import { joinCaption } from '../../utils/formatText';
import Caption from '../common/Caption';
import EmptyCard from '../common/EmptyCard';
import ArchivedMenuSection from './ArchivedMenuSection';
import MenuItemRow from './MenuItemRow';
import { MENU_KINDS } from './menuKinds';

// Without a threshold, the list's pan gesture would take over scrolling and iOS's back swipe.
const DRAG_ACTIVATION_DISTANCE = 12;

export default function MenuList({ collectionName, workplace }) {
  const workplaceId = workplace.id;
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { formatYen } = useYenFormatter();
  const { reorderMenuItems } = useActions();
  const { editorRoute, emptyMessage, formatCaption } = MENU_KINDS[collectionName];
  const items = listActiveMenuItems(useAppData(), collectionName, workplaceId);
  const [isDragging, setIsDragging] = useState(false);

  function moveItem(fromIndex, toIndex) {
    if (fromIndex === toIndex) return;
    const orderedIds = items.map((item) => item.id);
    const [movedId] = orderedIds.splice(fromIndex, 1);
    orderedIds.splice(toIndex, 0, movedId);
    reorderMenuItems({ collectionName, orderedIds });
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${items.length}`);
  }

  function endDrag({ from, to }) {
    setIsDragging(false);
    moveItem(from, to);
  }

  function renderItem({ item, drag, isActive }) {
    const index = items.indexOf(item);
    return (
      <MenuItemRow
        title={item.name}
        caption={joinCaption(
          formatCaption(item, formatYen),
          formatFixedPayCaption(item, workplace, formatYen),
        )}
        isFirst={index === 0}
        isLast={index === items.length - 1}
        isDragging={isActive}
        onPress={() => navigation.navigate(editorRoute, { workplaceId, itemId: item.id })}
        onDragStart={drag}
        onMove={(offset) => moveItem(index, index + offset)}
      />
    );
  }

  const footer = (
    <View style={tw`gap-3 px-4 pb-16`}>
      {items.length === 0 && <EmptyCard message={emptyMessage} />}
      {items.length > 1 && (
        <Caption>Drag a handle to change the order in the treatment form.</Caption>
      )}
      <ArchivedMenuSection collectionName={collectionName} workplaceId={workplaceId} />
    </View>
  );

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      onDragBegin={() => setIsDragging(true)}
      onDragEnd={endDrag}
      // Turns off the scroll gesture, which would otherwise win a drag that starts fast.
      enabled={!isDragging}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      ListFooterComponent={footer}
      containerStyle={tw`flex-1`}
      contentContainerStyle={tw`pt-4`}
    />
  );
}
