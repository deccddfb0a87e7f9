import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { splitAlignedParagraphs, type AlignedWord } from '../../../domain/proofreading';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { spacing } from '../../../theme';
import { findSelectedWords, type SelectionStore } from '../selection';
import type { Proofreader } from '../useProofreader';
import { Paragraph } from './Paragraph';
import { useParagraphScrolling } from './useParagraphScrolling';

/** More than a screenful. The text after it is rendered once the screen has appeared. */
const INITIAL_CHARACTER_COUNT = 900;

interface TextPaneProps {
  proofreader: Proofreader;
  selectionStore: SelectionStore;
  onPressWord: (word: AlignedWord) => void;
  onScrollToOffset: (offset: number) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

export const TextPane = ({
  proofreader: { text, words, flaggedWords, extraction },
  selectionStore,
  onPressWord,
  onScrollToOffset,
  header,
  footer,
}: TextPaneProps) => {
  const selection = useStore(selectionStore, state => state.selection);
  const paragraphs = useMemo(
    () => splitAlignedParagraphs(text, words, extraction),
    [text, words, extraction],
  );
  const renderedLength = useDeferredValue(Infinity, INITIAL_CHARACTER_COUNT);
  const { scrollViewProps, recordParagraphLayout } = useParagraphScrolling(
    paragraphs,
    selection,
    onScrollToOffset,
  );

  const pressWord = useStableCallback((paragraphIndex: number, wordIndex: number) => {
    const word = paragraphs[paragraphIndex]?.words[wordIndex];
    if (word) {
      onPressWord(word);
    }
  });
  const recordLayout = useStableCallback(recordParagraphLayout);

  const selectedWords = findSelectedWords(words, selection);
  const renderParagraph = (paragraph: (typeof paragraphs)[number], index: number) => {
    const listIndexes = (marked: readonly AlignedWord[]) =>
      marked
        .filter(word => word.start >= paragraph.start && word.end <= paragraph.end)
        .map(word => paragraph.words.indexOf(word));
    return (
      <Paragraph
        key={index}
        onLayout={recordLayout}
        text={paragraph.text}
        index={index}
        isHeading={paragraph.isHeading}
        flaggedIndexes={listIndexes(flaggedWords)}
        selectedIndexes={listIndexes(selectedWords)}
        onPressWord={pressWord}
      />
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
