import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import { isFailedAttempt } from '../../domain/practice/practiceRules';
import { getLocalTime } from '../../domain/review/localDate';
import { readData, type ApiClient, type Schemas } from '../../services/api';
import type { SyncEngine } from '../../services/sync';
import { selectItemHistory } from '../practiceSelectors';
import { selectChildren, type AttemptSummary, type RecordStore } from '../records';

interface PracticeActionOptions {
  api: ApiClient;
  records: RecordStore;
  sync: SyncEngine;
}

/** An answer with no `score` waits for `gradeAttempt`, or for the learner's own grade. */
export type AnswerSubmission = Pick<
  Schemas['NewAttempt'],
  'itemId' | 'mode' | 'rawInput' | 'confirmedText' | 'drawingKey' | 'diff'
> & { score?: number };

export type PracticeActions = ReturnType<typeof createPracticeActions>;

export const getErrorEntryId = (attemptId: string) => deriveUuid('errorEntry', attemptId);

const getReviewStateId = (itemId: string) => deriveUuid('reviewState', itemId);

/** Changes to items, attempts and the error notebook. Only `gradeAttempt` needs a connection. */
export const createPracticeActions = ({ api, records, sync }: PracticeActionOptions) => {
  const updateErrorEntry = (entryId: string, update: Schemas['ErrorEntryUpdate']) =>
    records.updateRecord('errorEntries', entryId, update);

  const saveReviewState = (itemId: string) => {
    const { schedule } = selectItemHistory(records.getTable('attempts'), itemId);
    const stateId = getReviewStateId(itemId);
    if (schedule && records.getRecord('reviewStates', stateId)) {
      records.updateRecord('reviewStates', stateId, schedule);
    } else if (schedule) {
      records.createRecord('reviewStates', stateId, { itemId, ...schedule });
    }
  };

  const saveErrorEntry = (attempt: AttemptSummary) => {
    const { id: attemptId, itemId, createdAt } = attempt;
    const entry = records.getRecord('errorEntries', getErrorEntryId(attemptId));
    const isDismissed = !isFailedAttempt(attempt);
    if (!entry && !isDismissed) {
      const localFields = { itemId, note: '', resolved: false, isDismissed };
      records.createRecord(
        'errorEntries',
        getErrorEntryId(attemptId),
        { attemptId, createdAt },
        localFields,
      );
    } else if (entry && entry.isDismissed !== isDismissed) {
      updateErrorEntry(entry.id, { isDismissed });
    }
  };

  /** Brings the records that derive from an attempt's score up to date. */
  const applyScore = (attemptId: string) => {
    const attempt = records.getRecord('attempts', attemptId);
    if (attempt && attempt.score !== null) {
      saveErrorEntry(attempt);
      saveReviewState(attempt.itemId);
    }
  };

  return {
    applyScore,
    updateErrorEntry,

    createItem(item: Omit<Schemas['NewPracticeItem'], 'createdAt'>): string {
      const itemId = createUuid();
      const body = { ...item, createdAt: new Date().toISOString() };
      records.createRecord('practiceItems', itemId, body, { isSourceChanged: false });
      return itemId;
    },

    updateItem: (itemId: string, update: Schemas['PracticeItemUpdate']) =>
      records.updateRecord('practiceItems', itemId, update),

    deleteItem: (itemId: string) => records.deleteRecord('practiceItems', itemId),

    submitAnswer({ score, ...answer }: AnswerSubmission, now = new Date()): string {
      const id = createUuid();
      const chapterId = records.getRecord('practiceItems', answer.itemId)?.chapterId;
      const grade = score === undefined ? { score: null } : { score, gradedBy: 'device' as const };
      const body = { id, ...answer, ...grade, ...getLocalTime(now) };
      records.createRecord('attempts', id, body, { chapterId, feedback: '' });
      applyScore(id);
      return id;
    },

    async gradeAttempt(attemptId: string, signal?: AbortSignal): Promise<void> {
      await sync.waitForOutbox();
      const attempt = await readData(api.POST('/grade', { body: { attemptId }, signal }));
      if (records.getRecord('attempts', attemptId)) {
        records.receiveRecords('attempts', [attempt]);
        applyScore(attemptId);
      }
    },

    /** "I was right" and "I was wrong". */
    setOwnGrade(attemptId: string, isCorrect: boolean): void {
      records.updateRecord(
        'attempts',
        attemptId,
        { score: isCorrect ? 100 : 0 },
        { gradedBy: 'learner' },
      );
      applyScore(attemptId);
    },

    /** The notebook groups its entries by item, and resolves them together. */
    setItemResolved(itemId: string, resolved: boolean): void {
      selectChildren('attempts', records.getTable('attempts'), itemId)
        .flatMap(attempt =>
          selectChildren('errorEntries', records.getTable('errorEntries'), attempt.id),
        )
        .filter(entry => entry.resolved !== resolved)
        .forEach(entry => updateErrorEntry(entry.id, { resolved }));
    },
  };
};
