import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, useTheme, type ColorName } from '../../theme';
import { Touchable } from '../Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers; not displayed. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  iconSize?: number;
  /** Fills the icon's outline with `color`. */
  isIconSolid?: boolean;
  /** Set on each button of a group in which one is chosen. */
  isSelected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  fill,
  iconSize = 22,
  isIconSolid,
  isSelected,
  disabled,
  style,
}: IconButtonProps) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon size={iconSize} color={colors[color]} fill={isIconSolid ? colors[color] : 'none'} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
