import moment from 'moment';

import { useChildRecords, useRecords } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { selectChildren, type RecordSummary } from '../../store/records';

export interface SavedSession {
  session: RecordSummary<'tutorSessions'>;
  questionCount: number;
  summary: string;
}

/** A chapter's sessions, the one with the latest question first. */
export const useSavedSessions = (chapterId: string): SavedSession[] => {
  const messages = useRecords('tutorMessages');
  return [...useChildRecords('tutorSessions', chapterId)]
    .sort((first, second) => second.changeSequence - first.changeSequence)
    .map(session => {
      const questionCount = selectChildren('tutorMessages', messages, session.id).filter(
        message => message.role === 'user',
      ).length;
      // The server's clock may be slightly ahead, which would read "in a few seconds".
      const time = moment.min(moment(session.updatedAt), moment()).fromNow();
      const summary = t('tutor.sessions.summary', { count: questionCount, time });
      return { session, questionCount, summary };
    });
};
