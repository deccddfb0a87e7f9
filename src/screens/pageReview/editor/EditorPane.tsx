import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { createThemedStyles, spacing, typography, useTheme } from '../../../theme';
import type { TextEditor } from './useTextEditor';

export const EditorPane = ({ editor }: { editor: TextEditor }) => {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      {...editor.inputProps}
      multiline
      disableFullscreenUI
      aria-label={t('pageReview.editor.label')}
      placeholder={t('pageReview.editor.placeholder')}
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      cursorColor={colors.text}
      style={styles.input}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  input: {
    ...typography.reading,
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: 0,
    paddingBottom: spacing.sm,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
