import type { RecordStore } from '../../store/records';
import { applyChangeSets } from '../../store/records/serverRecords';
import { readData, type ApiClient, type Schemas } from '../api';

/**
 * Reads the change feed to its end. Applying a response copies whole tables, so responses are
 * applied in batches that double in size: the first shows at once, and a long pull stays linear.
 */
export const pullChanges = async (
  api: ApiClient,
  records: RecordStore,
  isStopped: () => boolean,
): Promise<void> => {
  let hasMore = true;
  for (let batchSize = 1; hasMore && !isStopped(); batchSize *= 2) {
    const startCursor = records.state.getState().cursor;
    const changeSets: Schemas['ChangeSet'][] = [];
    let cursor = startCursor;
    try {
      while (hasMore && changeSets.length < batchSize && !isStopped()) {
        const changeSet = await readData(api.GET('/changes', { params: { query: { cursor } } }));
        changeSets.push(changeSet);
        ({ cursor, hasMore } = changeSet);
      }
    } finally {
      records.update(state => ({
        ...applyChangeSets(state, changeSets),
        // A cursor that was reset during the requests stays reset.
        cursor: state.cursor === startCursor ? cursor : state.cursor,
      }));
    }
  }
};
