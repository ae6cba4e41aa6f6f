import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';

const MOVE_OFFSETS = { moveUp: -1, moveDown: 1 };

/** A course or an option. It is reordered by a drag, or by a screen reader's move actions. */
export default function MenuItemRow({
  title,
  caption,
  isFirst,
  isLast,
  isDragging,
  onPress,
  onDragStart,
  onMove,
}) {
  const { tw } = useTheme();
  const moveActionProps = {
    accessibilityActions: [
      !isFirst && { name: 'moveUp', label: 'Move up' },
      !isLast && { name: 'moveDown', label: 'Move down' },
    ].filter(Boolean),
    onAccessibilityAction: (event) => onMove(MOVE_OFFSETS[event.nativeEvent.actionName]),
  };
  return (
    <View style={tw`px-4 pb-2`}>
      <Card
        style={tw.style(
          'flex-row items-center gap-0 py-0 pr-0',
          isDragging && 'border-accent bg-tintLight',
        )}
      >
        <View style={tw`flex-1`}>
          <ListRow
            title={title}
            caption={caption}
            trailing={null}
            onPress={onPress}
            onLongPress={onDragStart}
            {...moveActionProps}
          />
        </View>
        <IconButton
          icon="reorder-three-outline"
          label={`Reorder ${title}`}
          color="muted"
          size={26}
          onPressIn={onDragStart}
          style={tw`w-14 self-stretch`}
          {...moveActionProps}
        />
      </Card>
    </View>
  );
}
