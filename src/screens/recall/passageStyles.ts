import { StyleSheet } from 'react-native';

import { typography } from '../../theme';

/** A passage is laid out word by word, because nested `Text` cannot have a border or hold a field. */
export const passageStyles = StyleSheet.create({
  passage: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: 6 },
  word: { ...typography.reading, maxWidth: '100%', fontSize: 18, lineHeight: 30 },
  spaced: { marginRight: 5 },
});

/** No space follows the first part of `well-known` or `and/or`. */
export const getWordSpacing = (word: string) =>
  /[-/\u2010-\u2015]$/.test(word) ? undefined : passageStyles.spaced;
