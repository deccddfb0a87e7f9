import { useLocalTime } from '../../../hooks/useLocalTime';
import { useChildRecords, useRecords } from '../../../hooks/useRecords';
import { selectPracticeQueue } from '../../../store/practiceQueue';
import type { ItemSummary } from '../../../store/records';

export const usePracticeQueue = (chapterId: string, pageIds: string[]): ItemSummary[] => {
  const tables = { attempts: useRecords('attempts'), pages: useRecords('pages') };
  const items = useChildRecords('practiceItems', chapterId);
  return selectPracticeQueue(tables, items, pageIds, useLocalTime().localDate);
};
