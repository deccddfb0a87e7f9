import { StyleSheet, Text, type TextProps } from 'react-native';

import { createThemedStyles, textStyles, type ColorName, type TextVariant } from '../../theme';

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
  const colorStyles = useColorStyles();
  return (
    <Text
      {...textProps}
      style={[textStyles[variant], colorStyles[color], align && alignStyles[align], style]}
    />
  );
};

const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
