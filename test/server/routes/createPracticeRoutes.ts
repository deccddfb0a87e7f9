import type { Schemas } from '../../../src/services/api';
import type { RouteRequest, Routes } from '../routing';
import type { ServerRecords } from '../ServerRecords';

/** What `POST /grade` gives every ungraded attempt. */
export type Grade = Pick<Schemas['Attempt'], 'score' | 'feedback' | 'keyPoints'>;

export const createPracticeRoutes = (records: ServerRecords, getGrade: () => Grade): Routes => ({
  'PUT /practice-items/{id}': ({ id, body }: RouteRequest<Schemas['NewPracticeItem']>) =>
    records.create('practiceItems', { id, ...body, isSourceChanged: false }),
  'PATCH /practice-items/{id}': ({ id, body }) => records.update('practiceItems', id, body),
  'DELETE /practice-items/{id}': ({ id }) => records.delete('practiceItems', id),
  'POST /attempts': ({ body }: RouteRequest<Schemas['NewAttempt']>) => {
    const { chapterId } = records.get('practiceItems', body.itemId);
    return records.create('attempts', { ...body, chapterId, feedback: '' });
  },
  'PATCH /attempts/{id}': ({ id, body }: RouteRequest<Schemas['AttemptUpdate']>) =>
    records.update('attempts', id, { ...body, gradedBy: 'learner' }),
  'POST /grade': ({ body }: RouteRequest<Schemas['GradeRequest']>) => {
    const attempt = records.get('attempts', body.attemptId);
    return attempt.score === null
      ? records.update('attempts', attempt.id, { ...getGrade(), gradedBy: 'built_in' })
      : attempt;
  },
  'PUT /error-entries/{id}': ({ id, body }: RouteRequest<Schemas['NewErrorEntry']>) => {
    const { itemId } = records.get('attempts', body.attemptId);
    const defaults = { note: '', resolved: false, isDismissed: false };
    return records.create('errorEntries', { id, itemId, ...defaults, ...body });
  },
  'PATCH /error-entries/{id}': ({ id, body }) => records.update('errorEntries', id, body),
  'PUT /review-states/{id}': ({ id, body }: RouteRequest<Schemas['NewReviewState']>) =>
    records.create('reviewStates', { id, ...body }),
  'PATCH /review-states/{id}': ({ id, body }) => records.update('reviewStates', id, body),
});
