import { useMemo } from 'react';
import type { ServerRecord } from '../store/records';
import { useRecord, useRecordDetail } from './useRecords';

export type PracticeItem = ServerRecord<'practiceItems'>;
export type Attempt = ServerRecord<'attempts'>;

/** Returns `undefined` while the long fields load, and once the item is deleted. */
export const usePracticeItem = (itemId: string): PracticeItem | undefined => {
  const summary = useRecord('practiceItems', itemId);
  const detail = useRecordDetail('practiceItems', itemId);
  return useMemo(() => summary && detail && { ...summary, ...detail }, [summary, detail]);
};

/** Returns `undefined` while the long fields load, and once the attempt is deleted. */
export const useAttempt = (attemptId: string): Attempt | undefined => {
  const summary = useRecord('attempts', attemptId);
  const detail = useRecordDetail('attempts', attemptId);
  return useMemo(() => summary && detail && { ...summary, ...detail }, [summary, detail]);
};
