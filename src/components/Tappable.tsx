import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export type TappableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});

/** Anything that can be pressed. It shows the press, and is a button unless told otherwise. */
export const Tappable = ({ style, ...rest }: TappableProps) => (
  <Pressable
    role="button"
    {...rest}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      rest.disabled && styles.disabled,
    ]}
  />
);
