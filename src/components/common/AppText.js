import { memo } from 'react';
import { Text } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { COMPACT_MAX_SCALE, TEXT_VARIANTS } from '../../theme/typography';

/** `color` is a colour role. `isCompact` limits font scaling, for text in a fixed bar or grid. */
function AppText({ variant = 'body', color = 'text', isCompact, style, ...props }) {
  const { textColorStyles } = useTheme();
  const { style: variantStyle, maxScale } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_MAX_SCALE : maxScale}
      style={[variantStyle, textColorStyles[color], style]}
      {...props}
    />
  );
}

export default memo(AppText);
