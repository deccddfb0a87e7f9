import { StyleSheet } from 'react-native';

import { TextField } from '../../../components/TextField';
import { isPracticeTextTooLong } from '../../../domain/practice/practiceRules';
import { t } from '../../../i18n';
import { spacing, typography, useIsShortWindow } from '../../../theme';
import { AnswerForm } from './AnswerForm';
import type { AnswerInputProps } from './types';
import { UNASSISTED_KEYBOARD_PROPS } from './unassistedKeyboard';
import { useAnswerDraft } from './useAnswerDraft';

const MODES_WITH_OWN_WORDING = ['teaching', 'apply', 'quiz', 'exact'] as const;

export const TextAnswerInput = ({ item, header, onSubmit }: AnswerInputProps) => {
  const { text, changeText, clearDraft } = useAnswerDraft(item.id);
  const mode = MODES_WITH_OWN_WORDING.find(candidate => candidate === item.mode) ?? 'typing';
  const isShortAnswer = mode === 'quiz';
  const longAnswerStyle = [styles.longAnswer, useIsShortWindow() && styles.compactAnswer];
  const isEmpty = text.trim() === '';
  const isTooLong = isPracticeTextTooLong(text);

  const submitText = () => {
    onSubmit({ rawInput: text, confirmedText: text.trim() });
    void clearDraft();
  };

  return (
    <AnswerForm isEmpty={isEmpty} isInvalid={isTooLong} onSubmit={submitText}>
      {header}
      <TextField
        {...((isShortAnswer || mode === 'exact') && UNASSISTED_KEYBOARD_PROPS)}
        label={t('practice.answer.label')}
        placeholder={t(`practice.answer.placeholders.${mode}`)}
        hint={t(`practice.answer.hints.${mode}`)}
        error={isTooLong ? t('practice.answer.tooLong') : null}
        multiline={!isShortAnswer}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={isShortAnswer && !isEmpty && !isTooLong ? submitText : undefined}
        style={isShortAnswer ? styles.shortAnswer : longAnswerStyle}
      />
    </AnswerForm>
  );
};

const { fontFamily, fontSize } = typography.reading;

const styles = StyleSheet.create({
  shortAnswer: { fontFamily, fontSize },
  longAnswer: {
    ...typography.reading,
    minHeight: 164,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  compactAnswer: { minHeight: 108 },
});
