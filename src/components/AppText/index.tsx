import { Text, type TextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) => {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
};
