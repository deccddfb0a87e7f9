import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createThemedStyles, fonts, radii, sizes, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export const TextField = ({
  label,
  isLabelHidden,
  error,
  hint,
  leading,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const message = error || hint;

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, !!error && styles.invalidBox]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          cursorColor={colors.text}
          {...inputProps}
          style={[styles.input, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {message ? (
        <AppText
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
};

const BORDER_WIDTH = 1.5;

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.error },
  leading: { marginLeft: spacing.lg, marginRight: -spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2 * BORDER_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
