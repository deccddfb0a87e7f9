import { useMemo } from 'react';
import { selectDueItems } from '../store/dueItems';
import { selectProgress } from '../store/practiceSelectors';
import { useFocusedTables } from './useFocusedTables';
import { useLocalTime } from './useLocalTime';

export const useDueItems = () => selectDueItems(useFocusedTables(), useLocalTime().localDate);

export const useProgress = () => {
  const { attempts } = useFocusedTables();
  const now = useLocalTime();
  return useMemo(() => selectProgress(attempts, now), [attempts, now]);
};
