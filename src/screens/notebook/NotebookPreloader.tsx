import { useLoadDetails } from '../../hooks/useRecords';
import { INITIAL_CARD_COUNT } from './MistakeList';
import { useMistakeGroups } from './useMistakeGroups';

/** Groups the mistakes, and loads the texts that the error notebook shows first. */
export const NotebookPreloader = () => {
  const entries = useMistakeGroups()
    .filter(group => !group.isResolved)
    .slice(0, INITIAL_CARD_COUNT)
    .map(({ mistakes: [latest] }) => latest.entry);
  useLoadDetails(
    'errorEntries',
    entries.map(entry => entry.id),
  );
  useLoadDetails(
    'attempts',
    entries.map(entry => entry.attemptId),
  );
  useLoadDetails(
    'practiceItems',
    entries.map(entry => entry.itemId),
  );
  return null;
};
