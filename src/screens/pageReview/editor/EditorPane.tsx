import { useEffect, useImperativeHandle, type Ref } from 'react';
import { TextInput } from 'react-native';

import { useStableCallback } from '../../../hooks/useStableCallback';
import { t } from '../../../i18n';
import { createThemedStyles, spacing, typography, useTheme } from '../../../theme';
import { useCaret, type Caret } from './useCaret';
import { runAfterPaint, useDeferredText } from './useDeferredText';

export interface EditorPaneHandle extends Caret {
  flushPendingText: () => void;
}

export interface EditorPaneProps {
  text: string;
  initialOffset: number;
  onChangeText: (text: string) => void;
  onCaretChange: (offset: number) => void;
  ref: Ref<EditorPaneHandle>;
}

export const EditorPane = ({ text, initialOffset, ref, ...props }: EditorPaneProps) => {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { value, onChangeText, flushPendingText } = useDeferredText(text, props.onChangeText);
  const { inputProps, caret } = useCaret({
    value,
    onChangeText,
    // After the text, to which the offset refers.
    onCaretChange: offset => runAfterPaint(() => props.onCaretChange(offset)),
  });
  useImperativeHandle(ref, () => ({ ...caret, flushPendingText }));

  const moveCaret = useStableCallback(caret.moveCaret);
  useEffect(() => moveCaret(initialOffset), [moveCaret, initialOffset]);

  return (
    <TextInput
      {...inputProps}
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
