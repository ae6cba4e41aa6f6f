import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { COMPACT_MAX_SCALE, measureAmountEm, TEXT_VARIANTS } from '../../theme/typography';
import AppText from './AppText';

// Absorbs the rounding of glyph widths to device pixels.
const ROUNDING_MARGIN = 1;

/**
 * A yen amount on one line, which shrinks when its parent is too narrow for it. `format` names a
 * function of useYenFormatter.
 */
export default function Amount({
  amountYen,
  format = 'formatYen',
  variant = 'body',
  color,
  isCompact,
}) {
  const { tw } = useTheme();
  const text = useYenFormatter()[format](amountYen);
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(Infinity);

  const { style, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, isCompact ? COMPACT_MAX_SCALE : maxScale);
  const widthEm = measureAmountEm(text);
  const naturalWidth = Math.ceil(widthEm * style.fontSize * scale) + ROUNDING_MARGIN;
  const fontSize = Math.min(style.fontSize * scale, (availableWidth - ROUNDING_MARGIN) / widthEm);

  function updateAvailableWidth({ nativeEvent: { layout } }) {
    // A hidden screen reports a width of 0.
    const isConstrained = layout.width > ROUNDING_MARGIN && Math.ceil(layout.width) < naturalWidth;
    setAvailableWidth(isConstrained ? layout.width : Infinity);
  }

  return (
    <View
      // A new width needs a new layout event, even when the constrained width stays the same.
      key={naturalWidth}
      onLayout={updateAvailableWidth}
      style={[
        tw`max-w-full shrink justify-center`,
        { width: naturalWidth, minHeight: style.lineHeight * scale },
      ]}
    >
      <AppText
        variant={variant}
        color={color}
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        // With a fixed lineHeight, adjustsFontSizeToFit can collapse the text to its minimum size.
        style={{ fontSize, lineHeight: undefined }}
      >
        {text}
      </AppText>
    </View>
  );
}
