import { useMemo } from 'react';

import { useFocusedTables } from '../../hooks/useFocusedTables';
import { groupMistakes } from './groupMistakes';

export const useMistakeGroups = () => {
  const { errorEntries, attempts } = useFocusedTables();
  return useMemo(() => groupMistakes({ errorEntries, attempts }), [errorEntries, attempts]);
};
