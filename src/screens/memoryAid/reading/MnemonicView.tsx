import { Text } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { alignAcrostic, getInitial } from '../../../domain/memoryAid/termMatching';
import { createThemedStyles, fonts, spacing } from '../../../theme';
import { RouteStep } from '../parts/RouteStep';
import { Answer } from './Answer';
import type { AidViewProps } from './types';

/** Marks the first letter of each of `words`, which occur in `sentence` in order. */
const MarkedSentence = ({ sentence, words }: { sentence: string; words: string[] }) => {
  const styles = useStyles();
  let offset = 0;
  const parts = words.map((word, index) => {
    const start = sentence.indexOf(word, offset);
    const textBefore = sentence.slice(offset, start);
    const [initial = ''] = word;
    offset = start + word.length;
    return (
      <Text key={index}>
        {textBefore}
        <Text style={styles.initial}>{initial}</Text>
        {word.slice(initial.length)}
      </Text>
    );
  });
  return (
    <AppText variant="reading" color="onInverse" align="center" style={styles.sentence}>
      {parts}
      {sentence.slice(offset)}
    </AppText>
  );
};

export const MnemonicView = ({ text: { body, terms }, isTesting }: AidViewProps) => {
  const styles = useStyles();
  const words = alignAcrostic(body, terms) ?? [];
  return (
    <>
      {body !== '' && (
        <Card variant="inverse" style={styles.sentenceCard}>
          <MarkedSentence sentence={body} words={words} />
        </Card>
      )}
      {terms.map((term, index) => (
        <RouteStep key={index} marker={getInitial(term)} isLast={index === terms.length - 1}>
          <Card style={styles.termCard}>
            {words[index] && (
              <AppText variant="excerpt" color="textSecondary">
                {words[index]}
              </AppText>
            )}
            <Answer
              name={words[index] ?? getInitial(term)}
              isHidden={isTesting}
              coverStyle={styles.cover}
            >
              <AppText variant="subheading">{term}</AppText>
            </Answer>
          </Card>
        </RouteStep>
      ))}
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  sentenceCard: { paddingVertical: spacing.xl },
  sentence: { fontSize: 24, lineHeight: 36 },
  initial: { fontFamily: fonts.readingBold, color: colors.accent },
  cover: { marginVertical: 6 },
  termCard: { minHeight: 58, justifyContent: 'center', gap: 2, paddingVertical: 10 },
}));
