import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { splitAlignedParagraphs, type AlignedWord } from '../../../domain/proofreading';
import { spacing } from '../../../theme';
import type { SelectionStore } from '../selection';
import type { Proofreader } from '../useProofreader';
import { usePaneArrangement } from './paneLayoutStore';
import { ParagraphList } from './ParagraphList';
import { useParagraphScrolling } from './useParagraphScrolling';

interface TextPaneProps {
  proofreader: Proofreader;
  selectionStore: SelectionStore;
  onPressWord: (word: AlignedWord) => void;
  onScrollToOffset: (offset: number) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

export const TextPane = ({ onScrollToOffset, header, footer, ...listProps }: TextPaneProps) => {
  const { text, words, extraction } = listProps.proofreader;
  const { hasNarrowPanes } = usePaneArrangement();
  const paragraphs = useMemo(
    () => splitAlignedParagraphs(text, words, extraction),
    [text, words, extraction],
  );
  const { scrollViewProps, nearbyRange, recordParagraphLayout } = useParagraphScrolling(
    paragraphs,
    listProps.selectionStore,
    onScrollToOffset,
  );

  return (
    <ScrollView
      testID="text-pane"
      contentContainerStyle={[styles.content, hasNarrowPanes && styles.narrowContent]}
      {...scrollViewProps}
    >
      {header}
      <ParagraphList
        {...listProps}
        paragraphs={paragraphs}
        isNarrow={hasNarrowPanes}
        pressableRange={nearbyRange}
        onLayout={recordParagraphLayout}
      />
      {footer}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // The bottom padding lets the last line scroll clear of the floating button.
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: 64 },
  narrowContent: { paddingLeft: 0, paddingRight: spacing.sm },
});
