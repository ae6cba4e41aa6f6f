import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });

/**
 * A decorative icon. The control around it carries the accessibility label. App loads the font, so
 * the glyph needs none of the Ionicons component's loading state.
 */
function Icon({ name, size = 20, color = 'accent' }) {
  const { textColorStyles } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, textColorStyles[color], { fontSize: size }]}
    >
      {String.fromCodePoint(Ionicons.glyphMap[name])}
    </Text>
  );
}

export default memo(Icon);
