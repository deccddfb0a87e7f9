import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AiWarning } from '../../../components/AiWarning';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { parseAnswer } from '../../../domain/tutor/answerMarkup';
import { groupCitationsByPage } from '../../../domain/tutor/sources';
import { isActivePhase, type Turn } from '../../../domain/tutor/turns';
import { t } from '../../../i18n';
import type { ChapterPage } from '../../../store/chapterPages';
import { spacing } from '../../../theme';
import { SourceLink } from '../../source/SourceLink';
import { AnswerActions, type TurnActions } from './AnswerActions';
import { AnswerBody } from './AnswerBody';
import { NoSourceNotice, TurnStatus } from './TurnStatus';

interface AnswerCardProps {
  turn: Turn;
  /** All the chapter's pages. */
  pages: ChapterPage[];
  /** Given for the last turn only. */
  actions?: TurnActions;
}

/** Keeps a final page number from wrapping onto a line of its own. */
const preventPageNumberWrap = (title?: string) => title?.replace(/ (?=\d+$)/, '\u00a0');

export const AnswerCard = ({ turn, pages, actions }: AnswerCardProps) => {
  const { title, blocks } = useMemo(() => parseAnswer(turn.text), [turn.text]);
  const labelsByPageId = useMemo(
    () => new Map(pages.map(page => [page.id, page.displayLabel])),
    [pages],
  );
  const citations = turn.citations.filter(({ pageId }) => labelsByPageId.has(pageId));
  const [bestSource] = groupCitationsByPage(citations);
  const bestPage = pages.find(page => page.id === bestSource?.pageId);
  const hasText = turn.text !== '';
  const emptyTitle = t(
    isActivePhase(turn.phase) ? 'tutor.answer.searching' : 'tutor.answer.emptyTitle',
  );
  const wasSearched = turn.searchedPageCount !== undefined && turn.phase !== 'interrupted';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {preventPageNumberWrap(title) || (hasText ? t('tutor.answer.defaultTitle') : emptyTitle)}
        </AppText>
        {turn.engine && <Pill label={t(`tutor.engine.${turn.engine}`)} />}
      </View>
      <AnswerBody blocks={blocks} citations={citations} labelsByPageId={labelsByPageId} />
      <TurnStatus turn={turn} />
      {bestSource && bestPage && (
        <SourceLink page={bestPage} quotes={bestSource.quotes} description={bestSource.heading} />
      )}
      {hasText && wasSearched && !bestSource && <NoSourceNotice turn={turn} />}
      {hasText && <AiWarning />}
      {actions && <AnswerActions turn={turn} {...actions} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
