import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';

interface CancelImportButtonProps {
  /** Says what cancelling removes. */
  message: string;
  hasFailed?: boolean;
  /** Uses the `Trash2` icon, because `X` in a title bar means "close". */
  isInTitleBar?: boolean;
  onConfirm: () => void;
}

export const CancelImportButton = ({
  message,
  hasFailed,
  isInTitleBar,
  onConfirm,
}: CancelImportButtonProps) => {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton
        {...(isInTitleBar ? { icon: Trash2 } : { icon: X, iconSize: 18, fill: 'surfaceSubtle' })}
        label={t('chapter.cancelImport')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        isDestructive
        icon={Trash2}
        title={t('chapter.cancelImportTitle')}
        message={message}
        confirmLabel={t('chapter.cancelImport')}
        cancelLabel={t(hasFailed ? 'chapter.keepForLater' : 'chapter.keepImporting')}
        onConfirm={() => {
          setIsConfirming(false);
          onConfirm();
        }}
      />
    </>
  );
};
