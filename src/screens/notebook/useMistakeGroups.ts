import { useFocusedTables } from '../../hooks/useFocusedTables';
import { memoizeSelector } from '../../store/memoizeSelector';
import { groupMistakes } from './groupMistakes';

const selectMistakeGroups = memoizeSelector(groupMistakes);

export const useMistakeGroups = () => {
  const { errorEntries, attempts } = useFocusedTables();
  return selectMistakeGroups(errorEntries, attempts);
};
