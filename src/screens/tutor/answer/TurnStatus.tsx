import CircleStop from 'lucide-react-native/icons/circle-stop';
import SearchX from 'lucide-react-native/icons/search-x';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import type { Turn } from '../../../domain/tutor/turns';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';

const WaitingForText = ({ hasText }: { hasText: boolean }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-label={t('tutor.answer.writing')} color={colors.textSecondary} />
      {!hasText && (
        <View style={styles.lines}>
          <Skeleton height={12} />
          <Skeleton height={12} width="60%" />
        </View>
      )}
    </View>
  );
};

const Reconnecting = () => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.banner]}>
      <ActivityIndicator aria-hidden color={colors.warning} />
      <AppText variant="label" color="warning" aria-live="polite">
        {t('tutor.answer.reconnecting')}
      </AppText>
    </View>
  );
};

/** Says why an answer is not complete. */
export const TurnStatus = ({ turn: { phase, text, errorCode } }: { turn: Turn }) => {
  switch (phase) {
    case 'complete':
      return null;
    case 'streaming':
      return <WaitingForText hasText={text !== ''} />;
    case 'reconnecting':
      return <Reconnecting />;
    case 'stopped':
      return (
        <Notice
          icon={CircleStop}
          message={t(text ? 'tutor.answer.stopped' : 'tutor.answer.stoppedEmpty')}
        />
      );
    default: {
      const wasDropped = !errorCode || (phase === 'interrupted' && text !== '');
      const message = wasDropped ? t('tutor.answer.interrupted') : getErrorMessage(errorCode);
      return <Notice tone="error" message={message} />;
    }
  }
};

export const NoSourceNotice = ({ turn }: { turn: Turn }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const searched = t('tutor.answer.searched', { count: turn.searchedPageCount });
  const count = turn.uncheckedPageCount;
  return (
    <View style={[styles.row, styles.banner]}>
      <SearchX size={18} color={colors.warning} />
      <View style={styles.texts}>
        <AppText variant="label" color="warning">
          {t('tutor.answer.noSource')}
        </AppText>
        <AppText variant="caption" color="warning">
          {count ? t('tutor.answer.searchedWithUnchecked', { searched, count }) : searched}
        </AppText>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  lines: { flex: 1, gap: spacing.sm },
  texts: { flex: 1 },
  banner: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.warningTint },
}));
