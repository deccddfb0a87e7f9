import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { useChildRecords } from '../../../hooks/useRecords';
import { useUserServices } from '../../../services/appServices';

export const DeleteItemButton = ({ itemId }: { itemId: string }) => {
  const { t } = useTranslation();
  const { practice } = useUserServices();
  const attemptCount = useChildRecords('attempts', itemId).length;
  const [step, setStep] = useState<'confirming' | 'confirmed'>();
  return (
    <>
      <IconButton
        icon={Trash2}
        label={t('practice.editor.delete')}
        onPress={() => setStep('confirming')}
      />
      <ConfirmDialog
        isVisible={step === 'confirming'}
        onClose={() => setStep(undefined)}
        isDestructive
        icon={Trash2}
        title={t('practice.editor.deleteTitle')}
        message={t('practice.editor.deleteMessage', { count: attemptCount })}
        confirmLabel={t('common.delete')}
        onConfirm={() => setStep('confirmed')}
        // Deleting the item unmounts this dialog, so it waits for the exit animation.
        onHidden={step === 'confirmed' ? () => practice.deleteItem(itemId) : undefined}
      />
    </>
  );
};
