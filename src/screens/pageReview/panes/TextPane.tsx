import { useCallback, useDeferredValue, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { splitParagraphs, type AlignedWord } from '../../../domain/proofreading';
import { spacing } from '../../../theme';
import { findSelectedWords, type Selection } from '../selection';
import type { Proofreader } from '../useProofreader';
import { Paragraph } from './Paragraph';
import { useParagraphScrolling } from './useParagraphScrolling';

/** More than a screenful. The text after it is rendered once the screen has appeared. */
const INITIAL_CHARACTER_COUNT = 900;

interface TextPaneProps {
  proofreader: Proofreader;
  selection: Selection | null;
  onPressWord: (word: AlignedWord) => void;
  onScrollToOffset: (offset: number) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

const groupParagraphs = (text: string, words: readonly AlignedWord[]) => {
  let wordIndex = 0;
  return splitParagraphs(text).map(paragraph => {
    const firstIndex = wordIndex;
    while ((words[wordIndex]?.start ?? Infinity) < paragraph.end) {
      wordIndex++;
    }
    return { ...paragraph, words: words.slice(firstIndex, wordIndex) };
  });
};

export const TextPane = ({
  proofreader: { text, words, flaggedWords, extraction },
  selection,
  onPressWord,
  onScrollToOffset,
  header,
  footer,
}: TextPaneProps) => {
  const paragraphs = useMemo(() => groupParagraphs(text, words), [text, words]);
  const renderedLength = useDeferredValue(Infinity, INITIAL_CHARACTER_COUNT);
  const { scrollViewProps, recordParagraphLayout } = useParagraphScrolling(
    paragraphs,
    selection,
    onScrollToOffset,
  );

  const latest = useRef({ paragraphs, onPressWord });
  useEffect(() => {
    latest.current = { paragraphs, onPressWord };
  });
  const pressWord = useCallback((paragraphIndex: number, wordIndex: number) => {
    const word = latest.current.paragraphs[paragraphIndex]?.words[wordIndex];
    if (word) {
      latest.current.onPressWord(word);
    }
  }, []);

  const selectedWords = findSelectedWords(words, selection);
  const renderParagraph = (paragraph: (typeof paragraphs)[number], index: number) => {
    const listIndexes = (marked: readonly AlignedWord[]) =>
      marked
        .filter(word => word.start >= paragraph.start && word.end <= paragraph.end)
        .map(word => paragraph.words.indexOf(word));
    const sources = paragraph.words.flatMap(word => word.source ?? []);
    const isHeading =
      sources.length > 0 && sources.every(({ start }) => extraction?.words[start]?.isHeading);
    return (
      <View key={index} onLayout={event => recordParagraphLayout(index, event.nativeEvent.layout)}>
        <Paragraph
          text={paragraph.text}
          index={index}
          isHeading={isHeading}
          flaggedIndexes={listIndexes(flaggedWords)}
          selectedIndexes={listIndexes(selectedWords)}
          onPressWord={pressWord}
        />
      </View>
    );
  };

  return (
    <ScrollView testID="text-pane" contentContainerStyle={styles.content} {...scrollViewProps}>
      {header}
      {paragraphs.filter(({ start }) => start < renderedLength).map(renderParagraph)}
      {footer}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // The bottom padding lets the last line scroll clear of the floating button.
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: 64 },
});
