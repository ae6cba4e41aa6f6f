import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import SaveErrorBanner from './SaveErrorBanner';
import { useToastAnchor } from './useToastAnchor';

// Keeps a focused field's error message visible below it.
const FOCUSED_FIELD_CLEARANCE = 56;

/**
 * The frame of every screen: a fixed `header`, scrolling `hero` and `children`, and a `footer` that
 * stays above the keyboard and the home indicator. With `hasOwnScrolling`, `children` fill the body.
 * A new `scrollResetKey` returns to the top.
 */
export default function Screen({
  header,
  hero,
  footer,
  background = 'page',
  isFooterPlain,
  hasOwnScrolling,
  scrollResetKey,
  children,
}) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const anchorToast = useToastAnchor();
  const [footerHeight, setFooterHeight] = useState(0);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={tw`flex-1 bg-${background}`}>
      {header}
      <View style={tw`flex-1`} onLayout={anchorToast}>
        {hasOwnScrolling ? (
          children
        ) : (
          <KeyboardAwareScrollView
            key={scrollResetKey}
            bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`grow`}
          >
            {hero}
            <View style={tw`grow gap-3 p-4`}>{children}</View>
          </KeyboardAwareScrollView>
        )}
      </View>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        // Opaque, because the keyboard lifts it over the content.
        style={tw`bg-${background}`}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
      >
        <SaveErrorBanner />
        <View
          style={[
            footer && !isFooterPlain && tw`border-t border-border bg-surface`,
            { paddingBottom: bottomInset },
          ]}
        >
          {footer && <View style={tw`gap-2 px-4 py-2.5`}>{footer}</View>}
        </View>
      </KeyboardStickyView>
    </View>
  );
}
