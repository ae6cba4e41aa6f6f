import { Pressable } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** The base of every control: a button by default, at least 44 points high, dimmed when pressed. */
export default function Touchable({ style, disabled, ...props }) {
  const { tw } = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        tw.style('min-h-11', pressed && 'opacity-60', disabled && 'opacity-40'),
        style,
      ]}
      {...props}
    />
  );
}
