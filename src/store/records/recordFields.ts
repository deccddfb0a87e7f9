import { RECORD_DEFINITIONS, type RecordDefinition } from './recordDefinitions';
import type { Fields, OutboxEntry, RecordType } from './types';

export const RECORD_TYPES = Object.keys(RECORD_DEFINITIONS) as RecordType[];

export const mapRecordTypes = <Value>(getValue: (recordType: RecordType) => Value) =>
  Object.fromEntries(RECORD_TYPES.map(type => [type, getValue(type)])) as Record<RecordType, Value>;

export const getDefinition = (recordType: RecordType) =>
  RECORD_DEFINITIONS[recordType] as RecordDefinition<Fields>;

export const getDetailKey = (recordType: RecordType, recordId: string) =>
  `${recordType}:${recordId}`;

export const getParentId = (recordType: RecordType, fields: Fields): string | undefined => {
  const { parent } = getDefinition(recordType);
  return parent && (fields[parent.field] as string | undefined);
};

export const splitFields = (recordType: RecordType, fields: Fields) => {
  const { detailFields = [] } = getDefinition(recordType);
  const summary: Record<string, unknown> = {};
  const detail: Record<string, unknown> = {};
  for (const field of Object.keys(fields)) {
    (detailFields.includes(field) ? detail : summary)[field] = fields[field];
  }
  return { summary, detail };
};

/** The record fields that an entry sets. */
export const getEntryFields = (entry: OutboxEntry): Fields => {
  const { text } = getDefinition(entry.recordType);
  if (entry.operation === 'saveText' && text) {
    return text.getWrittenFields(entry.body as never, entry.failureCode !== undefined);
  }
  return { ...entry.body, ...entry.localFields };
};

export const getTextContent = (recordType: RecordType, fields: Fields): string | undefined =>
  getDefinition(recordType).text?.getContent(fields);
