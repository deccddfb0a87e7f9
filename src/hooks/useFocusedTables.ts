import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useUserServices } from '../services/appServices';
import type { RecordTables, RecordType } from '../store/records';

/**
 * Follows some tables only while the screen is focused, so that covered screens do not render.
 * `recordTypes` must be a constant.
 */
export const useFocusedTables = <Type extends RecordType>(
  recordTypes: readonly Type[],
): Pick<RecordTables, Type> => {
  const { state } = useUserServices().records;
  const [tables, setTables] = useState(state.getState().tables);

  useFocusEffect(
    useCallback(() => {
      const readTables = () => {
        const nextTables = state.getState().tables;
        if (recordTypes.some(type => nextTables[type] !== tables[type])) {
          setTables(nextTables);
        }
      };
      readTables();
      return state.subscribe(readTables);
    }, [state, recordTypes, tables]),
  );
  return tables;
};
