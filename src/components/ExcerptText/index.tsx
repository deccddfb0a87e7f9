import { Text } from 'react-native';

import { AppText } from '../AppText';
import type { Excerpt } from '../../domain/proofreading';
import { createThemedStyles } from '../../theme';

interface ExcerptTextProps {
  excerpt: Excerpt;
  /** When given, the excerpt's text is struck through and followed by this. */
  replacement?: string;
}

const showLineBreaks = (text: string) => text.replace(/\s*\n\s*/g, ' ¶ ');

export const ExcerptText = ({ excerpt, replacement }: ExcerptTextProps) => {
  const styles = useStyles();
  const markedText = showLineBreaks(excerpt.text);
  const isReplaced = replacement !== undefined;
  return (
    <AppText variant="excerpt">
      {excerpt.before}
      <Text style={isReplaced ? styles.removed : styles.highlighted}>{markedText.trimEnd()}</Text>
      {markedText.endsWith(' ') && ' '}
      {isReplaced && excerpt.text !== '' && replacement !== '' && ' '}
      {isReplaced && <Text style={styles.added}>{showLineBreaks(replacement)}</Text>}
      {excerpt.after}
    </AppText>
  );
};

const useStyles = createThemedStyles(colors => ({
  highlighted: { backgroundColor: colors.highlight, textDecorationLine: 'underline' },
  removed: {
    color: colors.error,
    backgroundColor: colors.errorTint,
    textDecorationLine: 'line-through',
  },
  added: {
    color: colors.success,
    backgroundColor: colors.successTint,
    textDecorationLine: 'underline',
  },
}));
