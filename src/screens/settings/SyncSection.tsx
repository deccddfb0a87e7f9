import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Row, RowGroup } from '../../components/RowGroup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useUserServices } from '../../services/appServices';
import { spacing } from '../../theme';

export const SyncSection = ({ unsentCount }: { unsentCount: number }) => {
  const { sync, uploads } = useUserServices();
  const isOnline = useIsOnline();
  const { isSyncing, errorCode, refusedChanges } = useSyncStatus();

  const describeSync = () => {
    if (!isOnline) {
      return t('common.needsConnection');
    }
    if (errorCode) {
      return getErrorMessage(errorCode);
    }
    if (refusedChanges.length > 0) {
      return t('settings.refusedDetail', { count: refusedChanges.length });
    }
    return t(unsentCount > 0 ? 'settings.unsentDetail' : 'settings.allSyncedDetail');
  };

  const syncNow = () => {
    sync.requestSync();
    uploads.queue.resume();
  };

  return (
    <RowGroup title={t('settings.sync')}>
      <View style={styles.status}>
        <Row
          icon={unsentCount > 0 ? CloudUpload : CloudCheck}
          label={
            unsentCount > 0
              ? t('settings.unsentChanges', { count: unsentCount })
              : t('settings.nothingUnsent')
          }
          description={describeSync()}
        />
        <Button
          size="compact"
          variant="secondary"
          icon={RefreshCw}
          label={t('settings.syncNow')}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      </View>
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  status: { gap: spacing.xs, paddingBottom: spacing.sm },
});
