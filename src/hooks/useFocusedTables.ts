import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useUserServices } from '../services/appServices';
import type { RecordTables } from '../store/records';

/** Follows the records only while the screen is focused, so that covered screens do not render. */
export const useFocusedTables = (): RecordTables => {
  const { state } = useUserServices().records;
  const [tables, setTables] = useState(state.getState().tables);

  useFocusEffect(
    useCallback(() => {
      const readTables = () => setTables(state.getState().tables);
      readTables();
      return state.subscribe(readTables);
    }, [state]),
  );
  return tables;
};
