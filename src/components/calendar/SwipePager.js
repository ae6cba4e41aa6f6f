import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../hooks/useTheme';

const ACTIVATION_DISTANCE = 12;
const PAGE_CHANGE_DISTANCE = 64;
// A flick counts as the distance that it would cover in this time.
const VELOCITY_PROJECTION_SECONDS = 0.1;
const SETTLE_DURATION_MS = 220;

/** Its content follows the finger. A swipe calls `onPageChange` with 1 (leftward) or -1. */
export default function SwipePager({ onPageChange, children }) {
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  const translateX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  const panGesture = Gesture.Pan()
    .withTestId('swipe-pager')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => translateX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * VELOCITY_PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= PAGE_CHANGE_DISTANCE) {
        const pageOffset = distance < 0 ? 1 : -1;
        scheduleOnRN(onPageChange, pageOffset);
        // The new page starts where it would be if it had followed the finger too.
        translateX.set(event.translationX + pageOffset * width);
      }
      translateX.set(withTiming(0, { duration: SETTLE_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={panGesture}>
      <View testID="swipe-pager-area" collapsable={false} style={tw`overflow-hidden`}>
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
