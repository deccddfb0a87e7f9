import { Preload } from '../../components/Preload';
import { useRecordState } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { ProgressPreloader } from '../progress/ProgressPreloader';
import { ReviewPreloader } from '../review/ReviewPreloader';

/** Preloads the other tabs once every record is in memory, so that it delays no launch or first sync. */
export const TabPreloader = () => {
  const hasAllTables = useRecordState(state => state.hasAllTables);
  const { hasSynced } = useSyncStatus();
  return (
    hasAllTables &&
    hasSynced && (
      <Preload>
        <ReviewPreloader />
        <ProgressPreloader />
      </Preload>
    )
  );
};
