import { memo, useCallback, useMemo } from 'react';
import { Text, type TextStyle } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from '../../../components/AppText';
import { splitWords } from '../../../domain/proofreading';
import { i18next } from '../../../i18n';
import { createThemedStyles } from '../../../theme';

interface WordProps {
  /** The white space before the word. */
  separator: string;
  text: string;
  index: number;
  isFlagged: boolean;
  style: TextStyle | undefined;
  onPress: (index: number) => void;
}

const Word = memo(({ separator, text, index, isFlagged, style, onPress }: WordProps) => (
  <>
    {separator}
    <Text
      aria-label={isFlagged ? i18next.t('pageReview.flaggedWord', { word: text }) : undefined}
      style={style}
      onPress={() => onPress(index)}
    >
      {text}
    </Text>
  </>
));

interface ParagraphProps {
  text: string;
  index: number;
  isHeading: boolean;
  /** Indexes of this paragraph's words. */
  flaggedIndexes: readonly number[];
  selectedIndexes: readonly number[];
  onPressWord: (paragraphIndex: number, wordIndex: number) => void;
}

const hasEqualProps = (previous: ParagraphProps, next: ParagraphProps): boolean =>
  (Object.keys(next) as (keyof ParagraphProps)[]).every(key => shallow(previous[key], next[key]));

/** Its props hold no page offsets, so an edit or a tap elsewhere does not render it again. */
export const Paragraph = memo(
  ({ text, index, isHeading, flaggedIndexes, selectedIndexes, onPressWord }: ParagraphProps) => {
    const styles = useStyles();
    const words = useMemo(() => splitWords(text), [text]);
    const pressWord = useCallback(
      (wordIndex: number) => onPressWord(index, wordIndex),
      [index, onPressWord],
    );

    return (
      <AppText variant={isHeading ? 'readingBold' : 'reading'}>
        {words.map((word, wordIndex) => {
          const isFlagged = flaggedIndexes.includes(wordIndex);
          const unselectedStyle = isFlagged ? styles.flagged : undefined;
          return (
            <Word
              key={wordIndex}
              separator={text.slice(words[wordIndex - 1]?.end ?? 0, word.start)}
              text={word.text}
              index={wordIndex}
              isFlagged={isFlagged}
              style={selectedIndexes.includes(wordIndex) ? styles.selected : unselectedStyle}
              onPress={pressWord}
            />
          );
        })}
      </AppText>
    );
  },
  hasEqualProps,
);

const useStyles = createThemedStyles(colors => ({
  flagged: {
    borderRadius: 4,
    backgroundColor: colors.highlight,
    textDecorationLine: 'underline',
    textDecorationColor: colors.warning,
  },
  selected: { borderRadius: 4, backgroundColor: colors.accent, color: colors.onAccent },
}));
