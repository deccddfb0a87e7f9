import { useMemo } from 'react';

import { useRecord, useRecordDetail } from '../../hooks/useRecords';
import { i18next } from '../../i18n';
import type { ServerRecord } from '../../store/records';

export type MemoryAid = ServerRecord<'memoryAids'>;

/** Returns `undefined` while the text loads, and once the aid is deleted. */
export const useMemoryAid = (aidId = ''): MemoryAid | undefined => {
  const summary = useRecord('memoryAids', aidId);
  const detail = useRecordDetail('memoryAids', aidId);
  return useMemo(() => summary && detail && { ...summary, ...detail }, [summary, detail]);
};

export const getAidTitle = ({ title, type }: Pick<MemoryAid, 'title' | 'type'>): string =>
  title || i18next.t(`memoryAid.types.${type}.untitled`);
