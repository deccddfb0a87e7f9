import { getDefinition, getParentId } from './recordFields';
import type { Fields, RecordType } from './types';

export const CURSOR_KEY = 'cursor';

// An entry has a key of its own, so that a keystroke writes one page's text and no other.
export const OUTBOX_KEY_PREFIX = 'outbox:';

export const getBucketKey = (recordType: RecordType, record: Fields): string => {
  const bucket = getDefinition(recordType).getBucket?.(record) ?? getParentId(recordType, record);
  return `${recordType}:${bucket ?? 'all'}`;
};

export const isBucketKey = (key: string, recordType: RecordType): boolean =>
  key.startsWith(`${recordType}:`);
