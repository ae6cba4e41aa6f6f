import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Ends the list above the keyboard, so that a keystroke renders no rows for the covered area. */
export default function KeyboardSpacer() {
  const keyboardHeight = useKeyboardState((state) => state.height);
  // Screen already leaves the bottom inset free.
  const { bottom } = useSafeAreaInsets();
  return <View style={{ height: Math.max(0, keyboardHeight - bottom) }} />;
}
