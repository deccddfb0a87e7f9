import { useMemo, useRef } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { ScrollBody } from '../../components/ScrollBody';
import { MAX_PRACTICE_TEXT_LENGTH } from '../../domain/practice/practiceRules';
import type { DiffToken } from '../../domain/recall/compareRecall';
import { compareRetry, splitRetrySpans, type RetrySpan } from '../../domain/recall/retrySpans';
import { t } from '../../i18n';
import { createThemedStyles, radii, sizes, spacing, typography, useTheme } from '../../theme';
import { UNASSISTED_KEYBOARD_PROPS } from '../practice/inputs/unassistedKeyboard';
import { getWordSpacing, passageStyles } from './passageStyles';

const CHARACTER_WIDTH = 10;
const BLANK_PADDING_WIDTH = 32;
/** A longer blank takes the full width and wraps. */
const MAX_INLINE_LENGTH = 24;

const joinWords = ({ words }: RetrySpan) => words.map(word => word.text).join(' ');

interface RetryRoundProps {
  passage: string;
  diff: DiffToken[];
  onCompare: (diff: DiffToken[]) => void;
  onCancel: () => void;
}

/** The passage with a field in place of each run of wrong words. */
export const RetryRound = ({ passage, diff, onCompare, onCancel }: RetryRoundProps) => {
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const spans = useMemo(() => splitRetrySpans(passage, diff), [passage, diff]);
  const blanks = spans.filter(span => span.isBlank);
  // The fields are uncontrolled, so that a keystroke does not render the whole passage.
  const answers = useRef<Record<number, string>>({});
  const fields = useRef<(TextInput | null)[]>([]);

  const compareAnswers = () => onCompare(compareRetry(spans, answers.current));

  const renderBlank = (span: RetrySpan, spanIndex: number) => {
    const blankIndex = blanks.indexOf(span);
    const isLast = blankIndex === blanks.length - 1;
    const { length } = joinWords(span);
    const isInline = length <= MAX_INLINE_LENGTH;
    const width = length * CHARACTER_WIDTH * fontScale + BLANK_PADDING_WIDTH;
    const count = span.words.length;
    return (
      <TextInput
        {...UNASSISTED_KEYBOARD_PROPS}
        key={spanIndex}
        ref={field => {
          fields.current[blankIndex] = field;
        }}
        aria-label={t('recall.gap', { position: blankIndex + 1, count })}
        placeholder={count > 1 ? t('recall.wordCount', { count }) : undefined}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoFocus={blankIndex === 0}
        multiline={!isInline}
        maxLength={MAX_PRACTICE_TEXT_LENGTH}
        returnKeyType={isLast ? 'done' : 'next'}
        submitBehavior="submit"
        onChangeText={text => {
          answers.current[spanIndex] = text;
        }}
        onSubmitEditing={isLast ? compareAnswers : () => fields.current[blankIndex + 1]?.focus()}
        style={[styles.blank, isInline ? [passageStyles.spaced, { width }] : styles.longBlank]}
      />
    );
  };

  return (
    <>
      <ScrollBody>
        <Card style={layoutStyles.stack}>
          <View>
            <AppText role="heading" variant="heading">
              {t('recall.retryTitle')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t('recall.retryMessage')}
            </AppText>
          </View>
          <View style={passageStyles.passage}>
            {spans.map((span, spanIndex) =>
              span.isBlank ? (
                renderBlank(span, spanIndex)
              ) : (
                <AppText
                  key={spanIndex}
                  style={[passageStyles.word, styles.word, getWordSpacing(joinWords(span))]}
                >
                  {joinWords(span)}
                </AppText>
              ),
            )}
          </View>
        </Card>
      </ScrollBody>
      <ActionBar>
        <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
        <Button label={t('recall.compare')} onPress={compareAnswers} style={layoutStyles.fill} />
      </ActionBar>
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  // As tall as a blank, so that every line has the same height.
  word: { paddingVertical: (sizes.touchTarget - passageStyles.word.lineHeight) / 2 },
  blank: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    borderBottomWidth: 2,
    borderBottomColor: colors.warning,
    backgroundColor: colors.warningTint,
    fontFamily: typography.reading.fontFamily,
    fontSize: 18,
    color: colors.text,
  },
  longBlank: { width: '100%', minHeight: 96, textAlignVertical: 'top' },
}));
