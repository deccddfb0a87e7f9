import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and the app's pressed and disabled appearance. */
export const Touchable = ({ style, disabled, ...pressableProps }: TouchableProps) => (
  <Pressable
    role="button"
    {...pressableProps}
    disabled={disabled}
    style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
