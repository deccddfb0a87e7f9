import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Touchable } from '../../../components/Touchable';
import {
  findChangedRange,
  findRestorableLines,
  restoreLine,
  type LeftOutLine,
} from '../../../domain/proofreading';
import { t } from '../../../i18n';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../../theme';
import type { Proofreader } from '../useProofreader';

interface LeftOutLinesProps {
  proofreader: Proofreader;
  onShowLine: (line: LeftOutLine) => void;
}

/** Headers, footers, labels and fragments that extraction dropped, each with Restore. */
export const LeftOutLines = ({ proofreader, onShowLine }: LeftOutLinesProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { text, words, extraction } = proofreader;
  const lines = useMemo(() => findRestorableLines(text, extraction), [text, extraction]);

  if (!extraction || lines.length === 0) {
    return null;
  }

  const restore = (line: LeftOutLine) => {
    const restoredText = restoreLine(text, line, words, extraction);
    proofreader.editText(restoredText, { offset: findChangedRange(text, restoredText).start });
  };
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <View style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.heading}
      >
        <AppText variant="label" color="textSecondary" style={styles.fill}>
          {t('pageReview.leftOut.heading', { count: lines.length })}
        </AppText>
        <Chevron size={18} color={colors.textSecondary} />
      </Touchable>
      {isExpanded &&
        lines.map(line => (
          <View key={line.box.join()} style={styles.line}>
            <Touchable onPress={() => onShowLine(line)} style={styles.lineText}>
              <AppText variant="caption" color="textSecondary">
                {t(`pageReview.leftOut.${line.kind}`)}
              </AppText>
              <AppText variant="excerpt">{line.text}</AppText>
            </Touchable>
            <Button
              label={t('pageReview.leftOut.restore')}
              accessibilityLabel={t('pageReview.leftOut.restoreLine', { text: line.text })}
              variant="secondary"
              size="compact"
              onPress={() => restore(line)}
            />
          </View>
        ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceSubtle,
  },
  heading: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  lineText: { flexGrow: 1, flexShrink: 1, flexBasis: 110, minHeight: sizes.touchTarget },
}));
