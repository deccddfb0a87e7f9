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
  disabled,
  style,
}: IconButtonProps) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon size={iconSize} color={colors[color]} />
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
