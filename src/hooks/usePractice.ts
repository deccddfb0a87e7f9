import type { ServerRecord } from '../store/records';
import { useFullRecord } from './useRecords';

export type PracticeItem = ServerRecord<'practiceItems'>;
export type Attempt = ServerRecord<'attempts'>;

export const usePracticeItem = (itemId: string): PracticeItem | undefined =>
  useFullRecord('practiceItems', itemId);

export const useAttempt = (attemptId: string): Attempt | undefined =>
  useFullRecord('attempts', attemptId);
