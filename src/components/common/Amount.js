import { memo } from 'react';
import { Text } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { COMPACT_MAX_SCALE, TEXT_VARIANTS } from '../../theme/typography';

/**
 * A yen amount on one line, which shrinks when its parent is too narrow for it. `format` names a
 * function of useYenFormatter.
 */
function Amount({ amountYen, format = 'formatYen', variant = 'body', color = 'text', isCompact }) {
  const { textColorStyles } = useTheme();
  const text = useYenFormatter()[format](amountYen);
  const { fittedStyle, maxScale } = TEXT_VARIANTS[variant];
  return (
    <Text
      testID="amount"
      adjustsFontSizeToFit
      numberOfLines={1}
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_SCALE : maxScale}
      style={[fittedStyle, textColorStyles[color]]}
    >
      {text}
    </Text>
  );
}

export default memo(Amount);
