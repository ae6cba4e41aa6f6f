import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

const COLOR_ROLES = ['accent', 'info', 'warning', 'danger'];

const SHAPE_STYLES = Object.values({
  circle: (size, color) => ({ borderRadius: size, backgroundColor: color }),
  square: (size, color) => ({ transform: [{ scale: 0.9 }], backgroundColor: color }),
  triangle: (size, color) => ({
    borderLeftWidth: size / 2,
    borderRightWidth: size / 2,
    borderBottomWidth: size,
    borderColor: 'transparent',
    borderBottomColor: color,
  }),
  diamond: (size, color) => ({
    transform: [{ rotate: '45deg' }, { scale: 0.8 }],
    backgroundColor: color,
  }),
  ring: (size, color) => ({ borderRadius: size, borderWidth: size / 4, borderColor: color }),
});

/** Returns a colour role. sortOrder never changes, so deleting a workplace recolours no other. */
export function getWorkplaceColor({ sortOrder }) {
  return COLOR_ROLES.at(sortOrder % COLOR_ROLES.length);
}

/** A workplace's own shape and colour. It is decorative, so the text or label beside it has the name. */
function WorkplaceMarker({ workplace, size = 10 }) {
  const { colors } = useTheme();
  const getShapeStyle = SHAPE_STYLES.at(workplace.sortOrder % SHAPE_STYLES.length);
  const shapeStyle = getShapeStyle(size, colors[getWorkplaceColor(workplace)]);
  return <View style={{ width: size, height: size, ...shapeStyle }} />;
}

export default memo(WorkplaceMarker);
