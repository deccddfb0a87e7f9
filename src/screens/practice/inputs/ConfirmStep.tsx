import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { TextField } from '../../../components/TextField';
import { isPracticeTextTooLong } from '../../../domain/practice/practiceRules';
import { t } from '../../../i18n';
import { spacing, typography } from '../../../theme';

type WordsFieldProps = ComponentProps<typeof TextField> & { isShort?: boolean };

export const WordsField = ({ isShort, ...fieldProps }: WordsFieldProps) => (
  <TextField multiline style={[styles.field, !isShort && styles.longField]} {...fieldProps} />
);

interface ConfirmStepProps {
  /** The text that Submit would send. */
  text: string;
  /** Lets an answer without words be submitted. */
  hasAttachment?: boolean;
  backAction: { label: string; onPress: () => void };
  onSubmit: () => void;
  /** The prompt, the learner's input, and `WordsField`s. */
  children: ReactNode;
}

/** Recognised words stay editable, and nothing is graded, until Submit. */
export const ConfirmStep = (props: ConfirmStepProps) => {
  const { text, hasAttachment, backAction, onSubmit, children } = props;
  const isTooLong = isPracticeTextTooLong(text);
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <ActionBar
        accessory={isTooLong && <Notice tone="error" message={t('practice.answer.tooLong')} />}
      >
        <Button variant="secondary" {...backAction} />
        <Button
          label={t('practice.answer.submit')}
          disabled={isTooLong || (text.trim() === '' && !hasAttachment)}
          onPress={onSubmit}
          style={layoutStyles.fill}
        />
      </ActionBar>
    </>
  );
};

const styles = StyleSheet.create({
  field: {
    ...typography.reading,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  longField: { minHeight: 140 },
});
