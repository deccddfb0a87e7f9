import type { AppErrorCode, paths, Schemas } from '../../services/api';
import type { RECORD_DEFINITIONS } from './recordDefinitions';

export type RecordType = Schemas['RecordType'];

export type ServerRecord<Type extends RecordType> = NonNullable<Schemas['ChangeSet'][Type]>[number];

type Definition<Type extends RecordType> = (typeof RECORD_DEFINITIONS)[Type];

type DetailField<Type extends RecordType> =
  Definition<Type> extends { detailFields: readonly (infer Field)[] }
    ? Field & keyof ServerRecord<Type>
    : never;

/** The fields that are in memory from launch. */
export type RecordSummary<Type extends RecordType> = Omit<ServerRecord<Type>, DetailField<Type>>;

/** The long fields, which load on demand. */
export type RecordDetail<Type extends RecordType> = Pick<ServerRecord<Type>, DetailField<Type>>;

export type RecordTable<Type extends RecordType> = ReadonlyMap<string, RecordSummary<Type>>;

export type RecordTables = { readonly [Type in RecordType]: RecordTable<Type> };

type RequestBody<Path, Method extends string> = Path extends keyof paths
  ? paths[Path] extends Record<
      Method,
      { requestBody: { content: { 'application/json': infer Body } } }
    >
    ? Body
    : never
  : never;

export type CreateBody<Type extends RecordType> =
  Definition<Type> extends { createPath: infer Path }
    ? RequestBody<Path, 'post'>
    : RequestBody<Definition<Type>['path'], 'put'>;

export type UpdateBody<Type extends RecordType> = RequestBody<Definition<Type>['path'], 'patch'>;

export type TextWrite<Type extends RecordType> = Omit<
  RequestBody<`${Definition<Type>['path']}/text`, 'put'>,
  'baseRevision'
>;

/** A record of any type, for the code that treats all types alike. */
export type Fields = Readonly<Record<string, unknown>>;

export type UntypedTable = ReadonlyMap<string, Fields>;

export type UntypedTables = Readonly<Record<RecordType, UntypedTable>>;

/** One local change that the server has not acknowledged. */
export interface OutboxEntry {
  /** Sent as the `Idempotency-Key`. */
  id: string;
  /** Entries are sent in ascending position. */
  position: number;
  recordType: RecordType;
  recordId: string;
  operation: 'create' | 'update' | 'saveText' | 'delete';
  body: Fields;
  /** Stands in for the fields that the server derives, until it has done so. */
  localFields?: Fields;
  /** The server may have applied the entry, so its body can no longer change. */
  wasSent: boolean;
  serverErrorCount: number;
  /** Set while the entry is suspended. */
  failureCode?: AppErrorCode;
}

export type Outbox = readonly OutboxEntry[];

export interface RecordState {
  /** The server's records, as last received. */
  serverTables: UntypedTables;
  /** The server's detail fields that are in memory, by `getDetailKey`. */
  serverDetails: ReadonlyMap<string, Fields>;
  outbox: Outbox;
  cursor: number;
  /** What screens show: `serverTables` with the outbox applied. */
  tables: RecordTables;
  /** False from launch until the deferred tables are read; they are empty meanwhile. */
  hasAllTables: boolean;
  /** The last write to the device's storage failed. */
  hasStorageFailure: boolean;
}

export type PersistedState = Pick<
  RecordState,
  'serverTables' | 'serverDetails' | 'outbox' | 'cursor'
>;
