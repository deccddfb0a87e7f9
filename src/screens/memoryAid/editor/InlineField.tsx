import { TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '../../../components/AppText';
import { t } from '../../../i18n';
import {
  createThemedStyles,
  fonts,
  sizes,
  textStyles,
  useTheme,
  type TextVariant,
} from '../../../theme';

interface InlineFieldProps extends TextInputProps {
  label: string;
  variant: TextVariant;
  value: string;
  maxLength: number;
  onChangeText: (text: string) => void;
  /** The text wraps, but Return ends editing and pasted line breaks become spaces. */
  isSingleParagraph?: boolean;
}

/** A field without a box, which grows with its text. Its card is the visible boundary. */
export const InlineField = ({
  label,
  variant,
  isSingleParagraph,
  onChangeText,
  style,
  ...inputProps
}: InlineFieldProps) => {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <View>
      <TextInput
        {...inputProps}
        multiline
        scrollEnabled={false}
        submitBehavior={isSingleParagraph ? 'blurAndSubmit' : 'newline'}
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        cursorColor={colors.text}
        onChangeText={text => onChangeText(isSingleParagraph ? text.replaceAll('\n', ' ') : text)}
        style={[
          textStyles[variant],
          styles.input,
          isSingleParagraph && inputProps.value === '' && styles.placeholder,
          style,
        ]}
      />
      {inputProps.value.length >= inputProps.maxLength && (
        <AppText variant="caption" color="error" role="alert">
          {t('memoryAid.editor.lengthLimit', { limit: inputProps.maxLength })}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: 11,
    color: colors.text,
    textAlignVertical: 'top',
    // The caret shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  placeholder: { fontFamily: fonts.regular },
}));
