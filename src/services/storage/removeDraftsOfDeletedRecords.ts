import type { RecordStore } from '../../store/records';
import { RECORD_TYPES } from '../../store/records/recordFields';
import type { JsonStorage } from './JsonStorage';

/** A draft whose key is `name/<record id>` goes with its record. Returns the unsubscribe function. */
export const removeDraftsOfDeletedRecords = (records: RecordStore, drafts: JsonStorage) =>
  records.state.subscribe(({ serverTables }, { serverTables: previousTables }) => {
    const deletedIds = new Set(
      RECORD_TYPES.filter(type => serverTables[type] !== previousTables[type]).flatMap(type =>
        [...previousTables[type].keys()].filter(id => !serverTables[type].has(id)),
      ),
    );
    const removeDrafts = async () => {
      const keys = await drafts.listKeys();
      const deletedKeys = keys.filter(key => key.split('/').some(part => deletedIds.has(part)));
      await drafts.writeValues(new Map(deletedKeys.map(key => [key, undefined])));
    };
    if (deletedIds.size > 0) {
      // A draft that cannot be removed now is never shown again, and goes at sign-out.
      void Promise.allSettled([removeDrafts()]);
    }
  });
