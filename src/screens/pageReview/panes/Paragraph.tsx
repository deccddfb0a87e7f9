import { createContext, memo, useContext, useMemo } from 'react';
import { Text, View, type LayoutRectangle, type TextStyle } from 'react-native';
import { shallow } from 'zustand/shallow';

import { AppText } from '../../../components/AppText';
import { splitWords } from '../../../domain/proofreading';
import { t } from '../../../i18n';
import { createThemedStyles, typography } from '../../../theme';

const NARROW_TEXT_STYLE: TextStyle = {
  fontSize: typography.excerpt.fontSize,
  lineHeight: typography.excerpt.lineHeight,
};

interface WordProps {
  /** The plain text between the previous `Word` and this one. */
  precedingText: string;
  text: string;
  offset: number;
  isFlagged: boolean;
  style: TextStyle;
  onPress: (offset: number) => void;
}

const Word = memo(({ precedingText, text, offset, isFlagged, style, onPress }: WordProps) => (
  <>
    {precedingText}
    <Text
      aria-label={isFlagged ? t('pageReview.flaggedWord', { word: text }) : undefined}
      style={style}
      onPress={() => onPress(offset)}
    >
      {text}
    </Text>
  </>
));

/** Offsets within the paragraph. */
interface MarkProps {
  flaggedOffsets: readonly number[];
  selectedOffsets: readonly number[];
  /** Unflagged words outside this range are plain text, which costs far less than a `Text` each. */
  pressableStart: number;
  pressableEnd: number;
}

/** Marks bypass the paragraph's `Text`, whose own render can render every `Text` inside it. */
const MarksContext = createContext<MarkProps>({
  flaggedOffsets: [],
  selectedOffsets: [],
  pressableStart: 0,
  pressableEnd: 0,
});

interface WordsProps {
  text: string;
  onPressWord: (offset: number) => void;
}

const Words = ({ text, onPressWord }: WordsProps) => {
  const styles = useStyles();
  const { flaggedOffsets, selectedOffsets, pressableStart, pressableEnd } =
    useContext(MarksContext);
  const words = useMemo(() => splitWords(text), [text]);
  const flaggedOffsetSet = new Set(flaggedOffsets);
  const pressableWords = words.filter(
    ({ start }) => (start >= pressableStart && start < pressableEnd) || flaggedOffsetSet.has(start),
  );

  return (
    <>
      {pressableWords.map((word, index) => {
        const isFlagged = flaggedOffsetSet.has(word.start);
        const unselectedStyle = isFlagged ? styles.flagged : styles.word;
        return (
          <Word
            key={word.start}
            precedingText={text.slice(pressableWords[index - 1]?.end ?? 0, word.start)}
            text={word.text}
            offset={word.start}
            isFlagged={isFlagged}
            style={selectedOffsets.includes(word.start) ? styles.selected : unselectedStyle}
            onPress={onPressWord}
          />
        );
      })}
      {text.slice(pressableWords.at(-1)?.end ?? 0)}
    </>
  );
};

interface ParagraphProps extends MarkProps {
  text: string;
  index: number;
  isHeading: boolean;
  isNarrow: boolean;
  onPressWord: (paragraphIndex: number, offset: number) => void;
  onLayout: (paragraphIndex: number, layout: LayoutRectangle) => void;
}

const hasEqualProps = (previous: ParagraphProps, next: ParagraphProps): boolean =>
  (Object.keys(next) as (keyof ParagraphProps)[]).every(key => shallow(previous[key], next[key]));

/** Its props hold no page offsets, so an edit or a tap elsewhere does not render it again. */
export const Paragraph = memo(
  ({ text, index, isHeading, isNarrow, onPressWord, onLayout, ...marks }: ParagraphProps) => {
    const content = useMemo(
      () => (
        <View onLayout={event => onLayout(index, event.nativeEvent.layout)}>
          <AppText
            variant={isHeading ? 'readingBold' : 'reading'}
            style={isNarrow && NARROW_TEXT_STYLE}
          >
            <Words text={text} onPressWord={offset => onPressWord(index, offset)} />
          </AppText>
        </View>
      ),
      [text, index, isHeading, isNarrow, onPressWord, onLayout],
    );
    return <MarksContext value={marks}>{content}</MarksContext>;
  },
  hasEqualProps,
);

const useStyles = createThemedStyles(colors => ({
  // With the marks' radius, marking a word changes colours only, which needs no new layout.
  word: { borderRadius: 4 },
  flagged: {
    borderRadius: 4,
    backgroundColor: colors.highlight,
    textDecorationLine: 'underline',
    textDecorationColor: colors.warning,
  },
  selected: { borderRadius: 4, backgroundColor: colors.accent, color: colors.onAccent },
}));
