import { useEffect } from 'react';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 160;

/** Fades and scales in when mounted. withTiming skips the animation under Reduce Motion. */
export default function ScaleInView({ style, ...props }) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.94, 1]) }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
