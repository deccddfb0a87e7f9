import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import type { AnswerBlock, AnswerSpan } from '../../../domain/tutor/answerMarkup';
import { groupCitationsByPage, type PageSource } from '../../../domain/tutor/sources';
import { t } from '../../../i18n';
import type { Schemas } from '../../../services/api';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';

const CHIP_HEIGHT = 22;
/** U+00A0 and a word joiner, without which a browser still breaks before an inline view. */
const NON_BREAKING_SPACE = '\u00a0\u2060';

interface CitationProps {
  citations: Schemas['Citation'][];
  labelsByPageId: ReadonlyMap<string, string>;
}

const CitationChip = ({ source, label }: { source: PageSource; label?: string }) => {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('tutor.answer.openCitation', { label })}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      onPress={() =>
        navigation.navigate('Source', { pageId: source.pageId, quotes: source.quotes })
      }
      style={styles.chip}
    >
      <AppText variant="badge">{t('tutor.answer.citation', { label })}</AppText>
    </Touchable>
  );
};

const Spans = ({ spans, citations, labelsByPageId }: CitationProps & { spans: AnswerSpan[] }) =>
  spans.map((span, index) => {
    if (span.kind === 'citations') {
      const cited = citations.filter(citation => span.numbers.includes(citation.number));
      return groupCitationsByPage(cited).map((source, sourceIndex) => (
        <Fragment key={`${index} ${source.pageId}`}>
          {sourceIndex > 0 && ' '}
          <CitationChip source={source} label={labelsByPageId.get(source.pageId)} />
        </Fragment>
      ));
    }
    const precedesCitation = spans[index + 1]?.kind === 'citations';
    const text = precedesCitation ? span.text.replace(/ $/, NON_BREAKING_SPACE) : span.text;
    return span.isBold ? (
      <AppText key={index} variant="readingBold">
        {text}
      </AppText>
    ) : (
      text
    );
  });

const Block = ({ block, ...citationProps }: CitationProps & { block: AnswerBlock }) => {
  const styles = useStyles();
  const { kind, marker, spans } = block;
  if (kind === 'heading') {
    return (
      <AppText role="heading" variant="label" color="textSecondary" style={styles.heading}>
        {spans.map(span => span.kind === 'text' && span.text)}
      </AppText>
    );
  }
  return (
    <View style={styles.block}>
      {marker && (
        <AppText variant="reading" color="textSecondary" aria-hidden={marker === '•'}>
          {marker}
        </AppText>
      )}
      <AppText variant="reading" style={styles.text}>
        <Spans spans={spans} {...citationProps} />
      </AppText>
    </View>
  );
};

export const AnswerBody = ({
  blocks,
  ...citationProps
}: CitationProps & { blocks: AnswerBlock[] }) => {
  const styles = useStyles();
  return (
    blocks.length > 0 && (
      <View testID="tutor-answer" style={styles.body}>
        {blocks.map((block, index) => (
          <Block key={index} block={block} {...citationProps} />
        ))}
      </View>
    )
  );
};

const useStyles = createThemedStyles(colors => ({
  body: { gap: spacing.md },
  heading: { marginTop: spacing.xs, marginBottom: -spacing.sm },
  block: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  chip: {
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.highlight,
  },
}));
