import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useState } from 'react';

import { ConflictSheet } from '../../../components/ConflictSheet';
import { Notice } from '../../../components/Notice';
import { formatAidText } from '../../../domain/memoryAid/aidText';
import { useConflictingDetail, useRecordDetail } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { useUserServices } from '../../../services/appServices';

interface AidConflictProps {
  aidId: string;
  onResolved?: () => void;
}

/** Shows nothing unless another device's text conflicts with this one's. */
export const AidConflict = ({ aidId, onResolved }: AidConflictProps) => {
  const { records } = useUserServices();
  const local = useRecordDetail('memoryAids', aidId);
  const server = useConflictingDetail('memoryAids', aidId);
  const [isComparing, setIsComparing] = useState(false);
  const conflict = local &&
    server && { localText: formatAidText(local), serverText: formatAidText(server) };

  const resolveConflict = (choice: 'local' | 'server') => {
    setIsComparing(false);
    records.resolveTextConflict('memoryAids', aidId, choice);
    onResolved?.();
  };

  return (
    <>
      {conflict && (
        <Notice
          tone="warning"
          icon={TabletSmartphone}
          message={t('memoryAid.conflict.message')}
          action={{ label: t('memoryAid.conflict.compare'), onPress: () => setIsComparing(true) }}
        />
      )}
      <ConflictSheet
        conflict={isComparing ? conflict : undefined}
        onChoose={resolveConflict}
        onClose={() => setIsComparing(false)}
      />
    </>
  );
};
