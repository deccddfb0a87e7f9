import type { RecordStore } from '../../store/records';
import { applyChangeSets } from '../../store/records/serverRecords';
import { readData, type ApiClient, type Schemas } from '../api';

/** The last batch is stored after the download has ended, so the batches grow slowly. */
const BATCH_GROWTH_FACTOR = 1.4;

/**
 * Reads the change feed to its end. Applying a response copies whole tables, so responses are
 * applied in batches that grow geometrically: the first shows at once, and a long pull stays linear.
 */
export const pullChanges = async (
  api: ApiClient,
  records: RecordStore,
  isStopped: () => boolean,
): Promise<void> => {
  let hasMore = true;
  for (let batchSize = 1; hasMore && !isStopped(); batchSize *= BATCH_GROWTH_FACTOR) {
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
