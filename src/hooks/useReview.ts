import { useMemo } from 'react';
import { selectProgress, selectScheduledItems } from '../store/practiceSelectors';
import { useLocalTime } from './useLocalTime';
import { useRecords } from './useRecords';

/** The items due today or earlier, lowest last score first, and the next date with any. */
export const useDueItems = () => {
  const practiceItems = useRecords('practiceItems');
  const attempts = useRecords('attempts');
  const pages = useRecords('pages');
  const today = useLocalTime().localDate;
  return useMemo(() => {
    const scheduledItems = selectScheduledItems({ practiceItems, attempts, pages });
    const dueDates = new Set(scheduledItems.map(({ schedule }) => schedule.dueAt));
    return {
      dueItems: scheduledItems.filter(({ schedule }) => schedule.dueAt <= today),
      nextDueDate: [...dueDates].sort().find(date => date > today),
    };
  }, [practiceItems, attempts, pages, today]);
};

export const useProgress = () => {
  const attempts = useRecords('attempts');
  const now = useLocalTime();
  return useMemo(() => selectProgress(attempts, now), [attempts, now]);
};
