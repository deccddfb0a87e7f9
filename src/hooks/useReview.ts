import { useMemo } from 'react';
import { selectDueItems } from '../store/dueItems';
import { selectProgress } from '../store/practiceSelectors';
import { useFocusedTables } from './useFocusedTables';
import { useLocalTime } from './useLocalTime';

const DUE_ITEM_TYPES = ['attempts', 'practiceItems', 'pages'] as const;
const PROGRESS_TYPES = ['attempts'] as const;

export const useDueItems = () =>
  selectDueItems(useFocusedTables(DUE_ITEM_TYPES), useLocalTime().localDate);

export const useProgress = () => {
  const { attempts } = useFocusedTables(PROGRESS_TYPES);
  const now = useLocalTime();
  return useMemo(() => selectProgress(attempts, now), [attempts, now]);
};
