import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useEffect, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import SaveErrorBanner from './SaveErrorBanner';
import { useToastAnchor } from './useToastAnchor';

// Keeps a focused field's error message visible below it.
const FOCUSED_FIELD_CLEARANCE = 56;

/**
 * The frame of every screen: a fixed `header`, scrolling `hero` and `children`, and a `footer` that
 * stays above the home indicator and, inside a form, above the keyboard. With `hasOwnScrolling`,
 * `children` fill the body. A new `scrollResetKey` returns to the top.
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

  const bodyRef = useRef(null);
  useEffect(() => {
    if (scrollResetKey !== undefined) bodyRef.current.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  // The views that follow the keyboard set up many worklets, so only a form mounts them.
  const isForm = useFormContext() !== null;
  const Body = isForm ? KeyboardAwareScrollView : ScrollView;
  const bodyProps = isForm && { bottomOffset: footerHeight + FOCUSED_FIELD_CLEARANCE };
  const Footer = isForm ? KeyboardStickyView : View;
  const footerProps = isForm && {
    offset: { opened: bottomInset },
    // Opaque, because the keyboard lifts it over the content.
    style: tw`bg-${background}`,
    onLayout: (event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset),
  };

  return (
    <View style={tw`flex-1 bg-${background}`}>
      {header}
      <View testID="screen-body" style={tw`flex-1`} onLayout={anchorToast}>
        {hasOwnScrolling ? (
          children
        ) : (
          <Body
            ref={bodyRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`grow`}
            {...bodyProps}
          >
            {hero}
            <View style={tw`grow gap-3 p-4`}>{children}</View>
          </Body>
        )}
      </View>
      <Footer {...footerProps}>
        <SaveErrorBanner />
        <View
          style={[
            footer && !isFooterPlain && tw`border-t border-border bg-surface`,
            { paddingBottom: bottomInset },
          ]}
        >
          {footer && <View style={tw`gap-2 px-4 py-2.5`}>{footer}</View>}
        </View>
      </Footer>
    </View>
  );
}
