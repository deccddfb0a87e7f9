import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { TextField } from '../../../components/TextField';
import { isPracticeTextTooLong } from '../../../domain/practice/practiceRules';
import { t } from '../../../i18n';
import { radii, spacing, typography } from '../../../theme';

const LONG_FIELD_HEIGHT = 140;

type WordsFieldProps = ComponentProps<typeof TextField> & { isShort?: boolean };

export const WordsField = ({ isShort, ...fieldProps }: WordsFieldProps) => (
  <TextField multiline style={[styles.field, !isShort && styles.longField]} {...fieldProps} />
);

/** The shape of a `WordsField`: its label, box and hint. */
export const WordsFieldSkeleton = () => (
  <View style={styles.skeleton}>
    <Skeleton width="45%" height={16} />
    <Skeleton height={LONG_FIELD_HEIGHT} radius={radii.button} />
    <Skeleton width="80%" />
  </View>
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
  longField: { minHeight: LONG_FIELD_HEIGHT },
  skeleton: { gap: spacing.sm },
});
