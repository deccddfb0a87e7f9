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

  const renderTerm = (text: string, term: string, key: number) =>
    isTesting && !revealedTerms.includes(term) ? (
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
      {isTesting && (
        <AppText variant="caption" color="textSecondary">
          {t('memoryAid.reading.blankHint')}
        </AppText>
      )}
      {(body || terms.join(', ')).split(/\n\s*\n/).map((paragraph, paragraphIndex) => (
        <AppText key={paragraphIndex} variant="reading">
          {splitAtTerms(paragraph, terms).map(({ text, term }, index) =>
            term ? renderTerm(text, term, index) : text,
          )}
        </AppText>
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.lg, padding: 20 },
  term: { fontFamily: fonts.readingBold, backgroundColor: colors.highlight },
}));
