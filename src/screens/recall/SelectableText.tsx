import { Fragment, memo, useMemo } from 'react';
import { Text } from 'react-native';

import { AppText } from '../../components/AppText';
import {
  alignWords,
  splitAlignedParagraphs,
  type Extraction,
  type Range,
} from '../../domain/proofreading';
import { splitSelectableRanges, type SelectionUnit } from '../../domain/recall/passageSelection';
import { createThemedStyles } from '../../theme';

interface ParagraphProps {
  pageText: string;
  ranges: Range[];
  isHeading: boolean;
  /** Absent unless it overlaps this paragraph, so that the other paragraphs do not render again. */
  selection?: Range;
  onPress: (range: Range) => void;
}

const Paragraph = memo(({ pageText, ranges, isHeading, selection, onPress }: ParagraphProps) => {
  const styles = useStyles();
  const getStyle = ({ start, end }: Range) =>
    selection && selection.start <= start && end <= selection.end ? styles.selected : undefined;
  return (
    <AppText variant={isHeading ? 'readingBold' : 'reading'} style={styles.paragraph}>
      {ranges.map((range, index) => {
        const gap = { start: range.end, end: ranges[index + 1]?.start ?? range.end };
        return (
          <Fragment key={range.start}>
            <Text style={getStyle(range)} onPress={() => onPress(range)}>
              {pageText.slice(range.start, range.end)}
            </Text>
            <Text style={getStyle(gap)}>{pageText.slice(gap.start, gap.end)}</Text>
          </Fragment>
        );
      })}
    </AppText>
  );
});

interface SelectableTextProps extends Omit<ParagraphProps, 'ranges' | 'isHeading'> {
  /** Says which paragraphs are headings. Null while it is unavailable. */
  extraction: Extraction | null;
  unit: SelectionUnit;
}

/** A page's text, in which each word or sentence can be tapped. Memoise `onPress`. */
export const SelectableText = ({
  pageText,
  extraction,
  unit,
  selection,
  onPress,
}: SelectableTextProps) => {
  const paragraphs = useMemo(() => splitSelectableRanges(pageText, unit), [pageText, unit]);
  const alignedParagraphs = useMemo(
    () => splitAlignedParagraphs(pageText, alignWords(pageText, extraction), extraction),
    [pageText, extraction],
  );
  const isSelected = ({ start, end }: Range) =>
    selection !== undefined && start < selection.end && selection.start < end;
  return paragraphs.map((ranges, index) => (
    <Paragraph
      key={index}
      pageText={pageText}
      ranges={ranges}
      isHeading={alignedParagraphs[index]?.isHeading ?? false}
      selection={ranges.some(isSelected) ? selection : undefined}
      onPress={onPress}
    />
  ));
};

const useStyles = createThemedStyles(colors => ({
  // Taller lines make a single word easier to tap.
  paragraph: { fontSize: 18, lineHeight: 34 },
  selected: { backgroundColor: colors.highlight },
}));
