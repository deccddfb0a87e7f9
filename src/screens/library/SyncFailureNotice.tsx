import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/Notice';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';

/** Says that a change was refused by the server or could not be stored on the device. */
export const SyncFailureNotice = () => {
  const navigation = useNavigation();
  const { refusedChanges, hasStorageFailure } = useSyncStatus();

  if (hasStorageFailure) {
    return <Notice tone="error" message={t('settings.storageFailure')} />;
  }
  if (refusedChanges.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="error"
      message={t('library.refusedChanges', { count: refusedChanges.length })}
      action={{
        label: t('library.showRefusedChanges'),
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  );
};
