import { useFullRecord } from '../../hooks/useRecords';
import { t } from '../../i18n';
import type { ServerRecord } from '../../store/records';

export type MemoryAid = ServerRecord<'memoryAids'>;

export const useMemoryAid = (aidId = ''): MemoryAid | undefined =>
  useFullRecord('memoryAids', aidId);

export const getAidTitle = ({ title, type }: Pick<MemoryAid, 'title' | 'type'>): string =>
  title || t(`memoryAid.types.${type}.untitled`);
