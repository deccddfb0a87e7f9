import { selectDueItems } from '../store/dueItems';
import { memoizeSelector } from '../store/memoizeSelector';
import { selectProgress } from '../store/practiceSelectors';
import { useFocusedTables } from './useFocusedTables';
import { useLocalTime } from './useLocalTime';

const DUE_ITEM_TYPES = ['attempts', 'practiceItems', 'pages'] as const;
const PROGRESS_TYPES = ['attempts'] as const;

export const useDueItems = () =>
  selectDueItems(useFocusedTables(DUE_ITEM_TYPES), useLocalTime().localDate);

const selectSharedProgress = memoizeSelector(selectProgress);

export const useProgress = () =>
  selectSharedProgress(useFocusedTables(PROGRESS_TYPES).attempts, useLocalTime());
