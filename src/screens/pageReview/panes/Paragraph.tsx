import { createContext, memo, useContext, useMemo } from 'react';
import { Text, View, type LayoutRectangle, type TextStyle } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from '../../../components/AppText';
import { splitWords } from '../../../domain/proofreading';
import { i18next } from '../../../i18n';
import { createThemedStyles } from '../../../theme';

/** A paragraph renders in runs, so that a tap costs the same however long the paragraph is. */
const WORDS_PER_RUN = 32;
const WORD_RUN_PATTERN = new RegExp(`\\s*\\S+(?:\\s+\\S+){0,${WORDS_PER_RUN - 1}}`, 'g');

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

/** Indexes of the paragraph's words. */
interface MarkProps {
  flaggedIndexes: readonly number[];
  selectedIndexes: readonly number[];
}

const hasEqualProps = <Props extends MarkProps>(previous: Props, next: Props): boolean =>
  (Object.keys(next) as (keyof Props)[]).every(key => shallow(previous[key], next[key]));

interface WordRunProps extends MarkProps {
  /** The run's words, with the white space before the first. */
  text: string;
  firstIndex: number;
  onPressWord: (index: number) => void;
}

const WordRun = memo(
  ({ text, firstIndex, flaggedIndexes, selectedIndexes, onPressWord }: WordRunProps) => {
    const styles = useStyles();
    return splitWords(text).map((word, runIndex, words) => {
      const index = firstIndex + runIndex;
      const isFlagged = flaggedIndexes.includes(index);
      const unselectedStyle = isFlagged ? styles.flagged : undefined;
      return (
        <Word
          key={index}
          separator={text.slice(words[runIndex - 1]?.end ?? 0, word.start)}
          text={word.text}
          index={index}
          isFlagged={isFlagged}
          style={selectedIndexes.includes(index) ? styles.selected : unselectedStyle}
          onPress={onPressWord}
        />
      );
    });
  },
  hasEqualProps,
);

/** Marks bypass the paragraph's `Text`, whose own render can render every `Text` inside it. */
const MarksContext = createContext<MarkProps>({ flaggedIndexes: [], selectedIndexes: [] });

const MarkedWordRun = (props: Omit<WordRunProps, keyof MarkProps>) => {
  const { flaggedIndexes, selectedIndexes } = useContext(MarksContext);
  const isInRun = (index: number) =>
    index >= props.firstIndex && index < props.firstIndex + WORDS_PER_RUN;
  return (
    <WordRun
      {...props}
      flaggedIndexes={flaggedIndexes.filter(isInRun)}
      selectedIndexes={selectedIndexes.filter(isInRun)}
    />
  );
};

interface ParagraphProps extends MarkProps {
  text: string;
  index: number;
  isHeading: boolean;
  onPressWord: (paragraphIndex: number, wordIndex: number) => void;
  onLayout: (paragraphIndex: number, layout: LayoutRectangle) => void;
}

/** Its props hold no page offsets, so an edit or a tap elsewhere does not render it again. */
export const Paragraph = memo(
  ({ text, index, isHeading, onPressWord, onLayout, ...marks }: ParagraphProps) => {
    const content = useMemo(() => {
      const pressWord = (wordIndex: number) => onPressWord(index, wordIndex);
      return (
        <View onLayout={event => onLayout(index, event.nativeEvent.layout)}>
          <AppText variant={isHeading ? 'readingBold' : 'reading'}>
            {text.match(WORD_RUN_PATTERN)?.map((runText, runIndex) => (
              <MarkedWordRun
                key={runIndex}
                text={runText}
                firstIndex={runIndex * WORDS_PER_RUN}
                onPressWord={pressWord}
              />
            ))}
          </AppText>
        </View>
      );
    }, [text, index, isHeading, onPressWord, onLayout]);

    return <MarksContext value={marks}>{content}</MarksContext>;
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
