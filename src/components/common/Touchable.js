import { Pressable, StyleSheet } from 'react-native';

const styles = StyleSheet.create({
  target: { minHeight: 44 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

/** The base of every control: a button by default, at least 44 points high, dimmed when pressed. */
export default function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    />
  );
}
