import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { isActivePhase, type Turn } from '../../../domain/tutor/turns';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

export interface TurnActions {
  isDisabled: boolean;
  onAsk: (question: string) => void;
  onRegenerate: (turn: Turn) => void;
  onResume: (turn: Turn) => void;
}

export const AnswerActions = ({
  turn,
  isDisabled,
  onAsk,
  onRegenerate,
  onResume,
}: TurnActions & { turn: Turn }) => {
  if (isActivePhase(turn.phase)) {
    return null;
  }
  const hasError = turn.phase === 'interrupted' || turn.phase === 'failed';
  const repeatLabel = t(turn.text ? 'tutor.answer.regenerate' : 'tutor.answer.askAgain');
  const canFollowUp = turn.phase === 'complete' && turn.citations.length > 0;
  return (
    <View style={styles.row}>
      <Chip
        icon={RefreshCw}
        label={hasError ? t('common.retry') : repeatLabel}
        disabled={isDisabled}
        onPress={() => (turn.phase === 'interrupted' ? onResume(turn) : onRegenerate(turn))}
        style={styles.chip}
      />
      {canFollowUp &&
        (['simpler', 'more'] as const).map(name => (
          <Chip
            key={name}
            label={t(`tutor.answer.${name}`)}
            disabled={isDisabled}
            onPress={() => onAsk(t(`tutor.answer.${name}Question`))}
            style={styles.chip}
          />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { paddingHorizontal: 14 },
});
