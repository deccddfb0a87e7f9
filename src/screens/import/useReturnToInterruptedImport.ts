import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUserServices } from '../../services/appServices';

/** Reopens Import when Android has destroyed the activity, or the process, behind the camera. */
export const useReturnToInterruptedImport = (): void => {
  const navigation = useNavigation();
  const { importDraft } = useUserServices();

  useEffect(() => {
    const { cameraStatus, chapterId } = importDraft.state.getState();
    if (cameraStatus) {
      navigation.navigate('Import', { chapterId, source: 'camera' });
    }
  }, [importDraft, navigation]);
};
