import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { t } from '../../i18n';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';

interface DeleteButtonProps {
  label: string;
  dialogTitle: string;
  dialogMessage: string;
  /** Called after the dialog's exit animation, so it may unmount this button. */
  onDelete: () => void;
}

export const DeleteButton = ({
  label,
  dialogTitle,
  dialogMessage,
  onDelete,
}: DeleteButtonProps) => {
  const [step, setStep] = useState<'idle' | 'confirming' | 'confirmed'>('idle');
  return (
    <>
      <IconButton icon={Trash2} label={label} onPress={() => setStep('confirming')} />
      <ConfirmDialog
        isVisible={step === 'confirming'}
        onClose={() => setStep('idle')}
        isDestructive
        icon={Trash2}
        title={dialogTitle}
        message={dialogMessage}
        confirmLabel={t('common.delete')}
        onConfirm={() => setStep('confirmed')}
        onHidden={step === 'confirmed' ? onDelete : undefined}
      />
    </>
  );
};
