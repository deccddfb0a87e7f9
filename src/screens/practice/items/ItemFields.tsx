import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import {
  MAX_WRONG_CHOICE_COUNT,
  type ItemForm,
  type ItemFormErrors,
} from '../../../domain/practice/itemForm';
import { t } from '../../../i18n';
import { spacing, typography } from '../../../theme';

interface FieldsProps {
  form: ItemForm;
  errors: ItemFormErrors;
  onChange: (changes: Partial<ItemForm>) => void;
}

const WrongChoiceFields = ({ form: { wrongChoices }, errors, onChange }: FieldsProps) => {
  const replaceChoice = (index: number, ...replacement: string[]) =>
    onChange({
      wrongChoices: [
        ...wrongChoices.slice(0, index),
        ...replacement,
        ...wrongChoices.slice(index + 1),
      ],
    });
  return (
    <>
      {wrongChoices.map((choice, index) => (
        <TextField
          key={index}
          label={t('practice.editor.wrongChoice', { position: index + 1 })}
          value={choice}
          onChangeText={text => replaceChoice(index, text)}
          style={styles.choice}
          trailing={
            <IconButton
              icon={X}
              iconSize={18}
              label={t('practice.editor.removeChoice', { position: index + 1 })}
              onPress={() => replaceChoice(index)}
            />
          }
        />
      ))}
      {errors.wrongChoices && (
        <AppText role="alert" variant="caption" color="error">
          {t(`practice.editor.errors.${errors.wrongChoices}`)}
        </AppText>
      )}
      {wrongChoices.length < MAX_WRONG_CHOICE_COUNT && (
        <Button
          label={t('practice.editor.addChoice')}
          icon={Plus}
          variant="secondary"
          size="compact"
          onPress={() => onChange({ wrongChoices: [...wrongChoices, ''] })}
        />
      )}
    </>
  );
};

interface ItemFieldsProps extends FieldsProps {
  hasPassage: boolean;
  promptRef: Ref<TextInput>;
  answerRef: Ref<TextInput>;
}

export const ItemFields = ({ hasPassage, promptRef, answerRef, ...props }: ItemFieldsProps) => {
  const { form, errors, onChange } = props;
  const isQuiz = form.mode === 'quiz';
  const quizHint = form.wrongChoices.length === 0 ? t('practice.editor.shortAnswerHint') : '';
  const openHint = t(`practice.editor.${hasPassage ? 'optionalAnswerHint' : 'answerHint'}`);
  return (
    <>
      <TextField
        ref={promptRef}
        multiline
        label={t('practice.editor.prompt')}
        value={form.prompt}
        error={errors.prompt && t(`practice.editor.errors.${errors.prompt}`)}
        onChangeText={prompt => onChange({ prompt })}
        style={styles.paragraph}
      />
      {form.mode !== 'exact' && (
        <TextField
          ref={answerRef}
          multiline={!isQuiz}
          label={t(isQuiz ? 'practice.editor.quizAnswer' : 'practice.result.expectedAnswer')}
          value={form.answer}
          hint={isQuiz ? quizHint : openHint}
          error={errors.answer && t(`practice.editor.errors.${errors.answer}`)}
          onChangeText={answer => onChange({ answer })}
          style={isQuiz ? styles.choice : styles.paragraph}
        />
      )}
      {isQuiz && <WrongChoiceFields {...props} />}
    </>
  );
};

const styles = StyleSheet.create({
  paragraph: {
    ...typography.reading,
    minHeight: 108,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  choice: { fontFamily: typography.reading.fontFamily },
});
