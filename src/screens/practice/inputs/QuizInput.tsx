import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { layoutStyles } from '../../../components/layoutStyles';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { AnswerForm } from './AnswerForm';
import { TextAnswerInput } from './TextAnswerInput';
import type { AnswerInputProps } from './types';

/** A fixed order would let the learner remember the position instead of the answer. */
const shuffleChoices = (choices: readonly string[]): string[] =>
  choices
    .map(choice => ({ choice, rank: Math.random() }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ choice }) => choice);

const ChoiceInput = ({ item, header, onSubmit }: AnswerInputProps) => {
  const styles = useStyles();
  const [choices] = useState(() => shuffleChoices(item.choices ?? []));
  const [chosen, setChosen] = useState('');

  return (
    <AnswerForm
      isEmpty={chosen === ''}
      onSubmit={() => onSubmit({ rawInput: chosen, confirmedText: chosen })}
    >
      {header}
      <View role="radiogroup" aria-label={t('practice.answer.label')} style={styles.choices}>
        {choices.map(choice => (
          <Touchable
            key={choice}
            role="radio"
            aria-checked={choice === chosen}
            onPress={() => setChosen(choice)}
            style={[styles.choice, choice === chosen && styles.checkedChoice]}
          >
            <View style={[styles.radio, choice === chosen && styles.checkedRadio]} />
            <AppText variant="reading" style={layoutStyles.fill}>
              {choice}
            </AppText>
          </Touchable>
        ))}
      </View>
    </AnswerForm>
  );
};

export const QuizInput = (props: AnswerInputProps) =>
  props.item.choices?.length ? <ChoiceInput {...props} /> : <TextAnswerInput {...props} />;

const useStyles = createThemedStyles(colors => ({
  choices: { gap: spacing.sm },
  choice: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkedChoice: { borderColor: colors.primary, backgroundColor: colors.warningTint },
  radio: {
    width: 22,
    height: 22,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  checkedRadio: { borderWidth: 7, borderColor: colors.primary },
}));
