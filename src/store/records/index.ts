import type { RecordSummary } from './types';

export { applyOutboxToDetail } from './applyOutbox';
export { hasTextConflict, selectRefusedEntries } from './outbox';
export { getDetailKey } from './recordFields';
export { RecordStore } from './RecordStore';
export { selectChildren } from './selectChildren';
export type {
  OutboxEntry,
  RecordDetail,
  RecordState,
  RecordSummary,
  RecordTable,
  RecordTables,
  RecordType,
  ServerRecord,
} from './types';

export type Book = RecordSummary<'books'>;
export type Chapter = RecordSummary<'chapters'>;
export type PageSummary = RecordSummary<'pages'>;
export type ItemSummary = RecordSummary<'practiceItems'>;
export type AttemptSummary = RecordSummary<'attempts'>;
export type ErrorEntrySummary = RecordSummary<'errorEntries'>;
