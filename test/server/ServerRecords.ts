import type { Schemas } from '../../src/services/api';
import type { RecordType, ServerRecord } from '../../src/store/records';
import { getParentId, mapRecordTypes, RECORD_TYPES } from '../../src/store/records/recordFields';
import type { Fields } from '../../src/store/records/types';
import { RouteError } from './routing';

/** One account's records and change feed. */
export class ServerRecords {
  private readonly tables = mapRecordTypes(() => new Map<string, Fields>());
  private readonly deletions: (Schemas['Deletion'] & { changeSequence: number })[] = [];
  private readonly onChange: () => void;
  private changeSequence = 0;

  constructor(onChange: () => void) {
    this.onChange = onChange;
  }

  list<Type extends RecordType>(recordType: Type) {
    return [...this.tables[recordType].values()] as ServerRecord<Type>[];
  }

  find<Type extends RecordType>(recordType: Type, id: string) {
    return this.tables[recordType].get(id) as ServerRecord<Type> | undefined;
  }

  get<Type extends RecordType>(recordType: Type, id: string): ServerRecord<Type> {
    const record = this.find(recordType, id);
    if (!record) {
      throw new RouteError('record_deleted');
    }
    return record;
  }

  create<Type extends RecordType>(
    recordType: Type,
    fields: Omit<ServerRecord<Type>, 'changeSequence'> & { id: string },
  ): ServerRecord<Type> {
    const ids = [fields.id, getParentId(recordType, fields)];
    if (this.deletions.some(deletion => ids.includes(deletion.id))) {
      throw new RouteError('record_deleted');
    }
    return this.find(recordType, fields.id) ?? this.store(recordType, fields);
  }

  update<Type extends RecordType>(
    recordType: Type,
    id: string,
    fields: Partial<ServerRecord<Type>>,
  ) {
    return this.store(recordType, { ...this.get(recordType, id), ...fields });
  }

  delete(recordType: RecordType, id: string): void {
    const deletedIds = new Set<unknown>([id]);
    for (const type of RECORD_TYPES) {
      this.tables[type].forEach((record, recordId) => {
        if (deletedIds.has(recordId) || deletedIds.has(getParentId(type, record))) {
          deletedIds.add(recordId);
          this.tables[type].delete(recordId);
        }
      });
    }
    this.deletions.push({ recordType, id, changeSequence: this.allocateChangeSequence() });
  }

  listChanges(cursor: number): Schemas['ChangeSet'] {
    const isNew = (record: { changeSequence: number }) => record.changeSequence > cursor;
    return {
      ...(mapRecordTypes(type => this.list(type).filter(isNew)) as Partial<Schemas['ChangeSet']>),
      deletions: this.deletions.filter(isNew),
      cursor: this.changeSequence,
      hasMore: false,
    };
  }

  private store<Type extends RecordType>(recordType: Type, fields: Fields) {
    const record = { ...fields, changeSequence: this.allocateChangeSequence() };
    this.tables[recordType].set(fields.id as string, record);
    return record as ServerRecord<Type>;
  }

  private allocateChangeSequence(): number {
    this.changeSequence += 1;
    void Promise.resolve().then(this.onChange);
    return this.changeSequence;
  }
}
