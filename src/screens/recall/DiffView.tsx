import { memo } from 'react';
import { Text, View } from 'react-native';

import { layoutStyles } from '../../components/layoutStyles';
import { Pill } from '../../components/Pill';
import type { DiffToken } from '../../domain/recall/compareRecall';
import { t } from '../../i18n';
import { createThemedStyles, radii } from '../../theme';
import { getWordSpacing, passageStyles } from './passageStyles';

const LEGEND_ENTRIES = [
  { kind: 'ok', tone: 'success' },
  { kind: 'missing', tone: 'error' },
  { kind: 'changed', tone: 'warning' },
  { kind: 'extra', tone: 'neutral' },
] as const;

interface DiffViewProps {
  diff: DiffToken[];
  showsCounts?: boolean;
}

/**
 * An exact recall's words, with their counts. A missing word has a dashed outline, an extra one is
 * struck through, and a changed one follows the learner's struck-through word.
 */
export const DiffView = memo(({ diff, showsCounts = true }: DiffViewProps) => {
  const styles = useStyles();
  const spokenText = diff
    .map(({ kind, token, answerToken }) =>
      kind === 'ok' ? token : t(`recall.spoken.${kind}`, { token, answerToken }),
    )
    .join(' ');

  return (
    <View style={layoutStyles.stack}>
      <View accessible role="img" aria-label={spokenText} style={passageStyles.passage}>
        {diff.map(({ kind, token, answerToken }, index) => (
          <Text
            key={index}
            style={[
              passageStyles.word,
              getWordSpacing(token),
              kind !== 'ok' && styles.marked,
              styles[kind],
            ]}
          >
            {kind === 'changed' && (
              <>
                <Text style={styles.replaced}>{answerToken}</Text>{' '}
              </>
            )}
            {token}
          </Text>
        ))}
      </View>
      {showsCounts && (
        <View style={layoutStyles.wrappingRow}>
          {LEGEND_ENTRIES.map(({ kind, tone }) => {
            const count = diff.filter(token => token.kind === kind).length;
            const label = t(`recall.counts.${kind}`, { count });
            return count > 0 && <Pill key={kind} tone={tone} label={label} />;
          })}
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  ok: { color: colors.text },
  marked: { overflow: 'hidden', paddingHorizontal: 5, borderRadius: radii.small },
  missing: {
    lineHeight: 28,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.error,
    backgroundColor: colors.errorTint,
    color: colors.error,
  },
  changed: { backgroundColor: colors.warningTint, color: colors.warning },
  replaced: { fontSize: 15, textDecorationLine: 'line-through' },
  extra: {
    backgroundColor: colors.surfaceSubtle,
    color: colors.textSecondary,
    textDecorationLine: 'line-through',
  },
}));
