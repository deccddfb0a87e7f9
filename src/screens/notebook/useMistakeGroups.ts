import { useFocusedTables } from '../../hooks/useFocusedTables';
import { memoizeSelector } from '../../store/memoizeSelector';
import { groupMistakes } from './groupMistakes';

const MISTAKE_TYPES = ['errorEntries', 'attempts'] as const;

const selectMistakeGroups = memoizeSelector(groupMistakes);

export const useMistakeGroups = () => {
  const { errorEntries, attempts } = useFocusedTables(MISTAKE_TYPES);
  return selectMistakeGroups(errorEntries, attempts);
};
