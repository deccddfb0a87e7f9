import Mic from 'lucide-react-native/icons/mic';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { t } from '../../../i18n';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { formatDuration } from './formatDuration';
import { MAX_RECORDING_DURATION_MS, METER_BAR_COUNT } from './useRecorder';

const METER_HEIGHT = 56;
const BAR_WIDTH = 4;
const WARNING_DURATION_MS = 20_000;

interface RecorderCardProps {
  isRecording: boolean;
  durationMs: number;
  /** The latest sound levels, oldest first. */
  levels: number[];
}

export const RecorderCard = ({ isRecording, durationMs, levels }: RecorderCardProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const remainingMs = Math.max(MAX_RECORDING_DURATION_MS - durationMs, 0);
  const isEnding = remainingMs <= WARNING_DURATION_MS;

  if (!isRecording) {
    return (
      <Card style={styles.card}>
        <View style={styles.disc}>
          <Mic size={30} color={colors.error} />
        </View>
        <AppText variant="heading" align="center">
          {t('inputs.speaking.idleTitle')}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('inputs.speaking.idleHint')}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="meter"
        aria-label={t('inputs.speaking.level')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * (levels.at(-1) ?? 0))}
        style={styles.meter}
      >
        {Array.from({ length: METER_BAR_COUNT }, (_, index) => {
          const level = levels[index - METER_BAR_COUNT + levels.length];
          // Squaring spreads out the levels of speech, which crowd the top of a decibel scale.
          const height = BAR_WIDTH + (level ?? 0) ** 2 * (METER_HEIGHT - BAR_WIDTH);
          return (
            <View
              key={index}
              style={[styles.bar, level !== undefined && styles.recordedBar, { height }]}
            />
          );
        })}
      </View>
      <AppText role="timer" variant="title" style={styles.timer}>
        {formatDuration(durationMs)}
      </AppText>
      <AppText variant="caption" color={isEnding ? 'error' : 'textSecondary'} align="center">
        {isEnding
          ? t('inputs.speaking.remaining', { count: Math.ceil(remainingMs / 1000) })
          : t('inputs.speaking.recording')}
      </AppText>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.errorTint,
  },
  meter: { height: METER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, borderRadius: radii.round, backgroundColor: colors.border },
  recordedBar: { backgroundColor: colors.error },
  timer: { fontVariant: ['tabular-nums'] },
}));
