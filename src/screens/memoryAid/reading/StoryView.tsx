import { useState } from 'react';
import { Text } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { splitAtTerms } from '../../../domain/memoryAid/termMatching';
import { t } from '../../../i18n';
import { createThemedStyles, fonts, spacing } from '../../../theme';
import type { AidViewProps } from './types';

export const StoryView = ({ text: { body, terms }, isTesting }: AidViewProps) => {
  const styles = useStyles();
  const [revealedTerms, setRevealedTerms] = useState<string[]>([]);
  const paragraphs = (body || terms.join(', '))
    .split(/\n\s*\n/)
    .map(paragraph => splitAtTerms(paragraph, terms));
  const isBlank = (term: string) => isTesting && !revealedTerms.includes(term);
  const hasBlank = paragraphs.flat().some(({ term }) => term && isBlank(term));

  const renderTerm = (text: string, term: string, key: number) =>
    isBlank(term) ? (
      <Text
        key={key}
        role="button"
        aria-label={t('memoryAid.reading.revealTerm')}
        onPress={() => setRevealedTerms([...revealedTerms, term])}
        style={styles.term}
      >
        {t('memoryAid.reading.blank')}
      </Text>
    ) : (
      <Text key={key} style={styles.term}>
        {text}
      </Text>
    );

  return (
    <Card style={styles.card}>
      {hasBlank && (
        <AppText variant="caption" color="textSecondary">
          {t('memoryAid.reading.blankHint')}
        </AppText>
      )}
      {paragraphs.map((segments, paragraphIndex) => (
        <AppText key={paragraphIndex} variant="reading">
          {segments.map(({ text, term }, index) => (term ? renderTerm(text, term, index) : text))}
        </AppText>
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.lg, padding: 20 },
  term: { fontFamily: fonts.readingBold, backgroundColor: colors.highlight },
}));
