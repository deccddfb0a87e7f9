import { useEffect } from 'react';

import { useUserServices } from '../../services/appServices';
import { INITIAL_CARD_COUNT } from './MistakeList';
import { useMistakeGroups } from './useMistakeGroups';

/** Groups the mistakes, and loads the texts that the error notebook shows first. */
export const NotebookPreloader = () => {
  const { records } = useUserServices();
  const groups = useMistakeGroups();

  useEffect(() => {
    const firstGroups = groups.filter(group => !group.isResolved).slice(0, INITIAL_CARD_COUNT);
    for (const { itemId, mistakes } of firstGroups) {
      const [{ attempt, entry }] = mistakes;
      void records.loadDetails('practiceItems', [itemId]);
      void records.loadDetails('attempts', [attempt.id]);
      void records.loadDetails('errorEntries', [entry.id]);
    }
  }, [records, groups]);

  return null;
};
