import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { Pill } from '../../../components/Pill';
import { RowGroup } from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/ScrollBody';
import { isFailedAttempt } from '../../../domain/practice/practiceRules';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { ItemRow } from '../parts/ItemRow';
import { ScorePill } from '../parts/ScorePill';
import { ScoreRing } from '../parts/ScoreRing';
import type { Rounds } from './useRounds';

export const RoundSummary = ({ rounds, onDone }: { rounds: Rounds; onDone: () => void }) => {
  const attempts = useRecords('attempts');
  const rows = rounds.itemIds.map(itemId => {
    const outcome = rounds.outcomes.get(itemId);
    const attempt = outcome?.kind === 'answered' ? attempts.get(outcome.attemptId) : undefined;
    return { itemId, attempt, isDeferred: outcome?.kind === 'deferred' };
  });
  const scores = rows.flatMap(({ attempt }) => attempt?.score ?? []);
  const averageScore = Math.round(scores.reduce((sum, score) => sum + score, 0) / scores.length);
  const missedIds = rows
    .filter(({ attempt }) => attempt && isFailedAttempt(attempt))
    .map(({ itemId }) => itemId);
  const counts = { count: scores.length, passCount: scores.length - missedIds.length };
  const { hasNextRound, offlineItemCount } = rounds;

  return (
    <>
      <ScrollBody>
        <Card style={layoutStyles.stack}>
          <View style={layoutStyles.row}>
            {scores.length > 0 && <ScoreRing score={averageScore} />}
            <View style={layoutStyles.texts}>
              <AppText role="heading" variant="heading">
                {t('practice.summary.title')}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {scores.length > 0
                  ? t(
                      `practice.summary.${missedIds.length > 0 ? 'passCount' : 'allPassed'}`,
                      counts,
                    )
                  : t('practice.summary.nothingGraded')}
              </AppText>
            </View>
          </View>
          {missedIds.length > 0 && (
            <Button
              label={t('practice.summary.retryMissed', { count: missedIds.length })}
              variant="secondary"
              size="compact"
              onPress={() => rounds.repeatItems(missedIds)}
            />
          )}
        </Card>
        {offlineItemCount > 0 && (
          <Notice
            icon={WifiOff}
            message={t('practice.summary.offlineCount', { count: offlineItemCount })}
          />
        )}
        <RowGroup>
          {rows.map(({ itemId, attempt, isDeferred }) => (
            <ItemRow
              key={itemId}
              itemId={itemId}
              mode={attempt?.mode}
              footer={
                <View style={layoutStyles.row}>
                  {attempt ? (
                    <ScorePill score={attempt.score} />
                  ) : (
                    <Pill label={t(`practice.summary.${isDeferred ? 'deferred' : 'skipped'}`)} />
                  )}
                </View>
              }
            />
          ))}
        </RowGroup>
      </ScrollBody>
      <ActionBar>
        {hasNextRound && <Button label={t('common.done')} variant="secondary" onPress={onDone} />}
        <Button
          label={t(hasNextRound ? 'practice.summary.nextRound' : 'common.done')}
          onPress={hasNextRound ? rounds.startNextRound : onDone}
          style={layoutStyles.fill}
        />
      </ActionBar>
    </>
  );
};
