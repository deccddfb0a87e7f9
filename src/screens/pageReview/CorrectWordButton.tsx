import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useEffect } from 'react';

import { AppText } from '../../components/AppText';
import { hideToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import type { AlignedWord } from '../../domain/proofreading';
import { t } from '../../i18n';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { findSelectedWords, useSelectionState, type SelectionStore } from './selection';

const PencilIcon = memo(() => <Pencil size={16} color={useTheme().colors.accent} />);

interface WordButtonProps {
  word: AlignedWord;
  onPress: (word: AlignedWord) => void;
}

const WordButton = memo(({ word, onPress }: WordButtonProps) => {
  const styles = useStyles();
  // The previous page's approval toast would cover this button, with Undo under the thumb.
  useEffect(hideToast, []);
  return (
    <Touchable onPress={() => onPress(word)} style={styles.button}>
      <PencilIcon />
      <AppText variant="label" color="onInverse" numberOfLines={1} style={styles.label}>
        {t('pageReview.correctWord', { word: word.text })}
      </AppText>
    </Touchable>
  );
});

interface CorrectWordButtonProps extends Omit<WordButtonProps, 'word'> {
  words: readonly AlignedWord[];
  selectionStore: SelectionStore;
}

/** Floats over the text pane while a word is selected. */
export const CorrectWordButton = ({ words, selectionStore, onPress }: CorrectWordButtonProps) => {
  const [word] = findSelectedWords(words, useSelectionState(selectionStore).selection);
  return word ? <WordButton word={word} onPress={onPress} /> : null;
};

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.sm,
    maxWidth: '85%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 14px ${colors.shadowStrong}`,
  },
  label: { flexShrink: 1 },
}));
