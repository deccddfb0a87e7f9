import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';

interface CancelImportButtonProps {
  importId: string;
  /** Says what cancelling removes. */
  message: string;
}

export const CancelImportButton = ({ importId, message }: CancelImportButtonProps) => {
  const { pages } = useUserServices();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        icon={X}
        iconSize={18}
        fill="surfaceSubtle"
        label={t('chapter.cancelImport')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive
        icon={X}
        title={t('chapter.cancelImportTitle')}
        message={message}
        confirmLabel={t('chapter.cancelImport')}
        cancelLabel={t('chapter.keepImporting')}
        onConfirm={() => {
          setIsConfirming(false);
          pages.cancelImport(importId);
        }}
      />
    </>
  );
};
