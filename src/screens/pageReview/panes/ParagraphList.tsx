import { useMemo } from 'react';
import type { LayoutRectangle } from 'react-native';

import {
  findSpanAtOffset,
  type AlignedParagraph,
  type AlignedWord,
  type Range,
} from '../../../domain/proofreading';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { findSelectedWords, useSelectionState, type SelectionStore } from '../selection';
import type { Proofreader } from '../useProofreader';
import { Paragraph } from './Paragraph';

const NO_OFFSETS: readonly number[] = [];

const toParagraphOffset = (pageOffset: number, { start, end }: Range): number =>
  Math.min(Math.max(pageOffset, start), end) - start;

const listOffsetsInParagraph = (words: readonly AlignedWord[], { start, end }: Range) => {
  const ownWords = words.filter(word => word.start >= start && word.end <= end);
  return ownWords.length > 0 ? ownWords.map(word => word.start - start) : NO_OFFSETS;
};

interface ParagraphListProps {
  paragraphs: readonly AlignedParagraph[];
  proofreader: Proofreader;
  selectionStore: SelectionStore;
  pressableRange: Range;
  isNarrow: boolean;
  onPressWord: (word: AlignedWord) => void;
  onLayout: (paragraphIndex: number, layout: LayoutRectangle) => void;
}

/** Subscribes to the selection inside the pane's `ScrollView`, which a tap then does not render. */
export const ParagraphList = ({
  paragraphs,
  proofreader: { words, flaggedWords },
  selectionStore,
  pressableRange,
  isNarrow,
  onPressWord,
  onLayout,
}: ParagraphListProps) => {
  const { selection } = useSelectionState(selectionStore, 'text');
  const selectedWords = findSelectedWords(words, selection);
  const flaggedOffsetLists = useMemo(
    () => paragraphs.map(paragraph => listOffsetsInParagraph(flaggedWords, paragraph)),
    [paragraphs, flaggedWords],
  );

  const recordLayout = useStableCallback(onLayout);
  const pressWord = useStableCallback((paragraphIndex: number, offset: number) => {
    const paragraph = paragraphs[paragraphIndex];
    const word = paragraph && findSpanAtOffset(paragraph.words, paragraph.start + offset);
    if (word) {
      onPressWord(word);
    }
  });

  return paragraphs.map((paragraph, index) => (
    <Paragraph
      key={index}
      text={paragraph.text}
      index={index}
      isHeading={paragraph.isHeading}
      isNarrow={isNarrow}
      flaggedOffsets={flaggedOffsetLists[index] ?? NO_OFFSETS}
      selectedOffsets={listOffsetsInParagraph(selectedWords, paragraph)}
      pressableStart={toParagraphOffset(pressableRange.start, paragraph)}
      pressableEnd={toParagraphOffset(pressableRange.end, paragraph)}
      onPressWord={pressWord}
      onLayout={recordLayout}
    />
  ));
};
