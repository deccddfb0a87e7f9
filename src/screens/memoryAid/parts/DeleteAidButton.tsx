import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconButton } from '../../../components/IconButton';
import { showToast } from '../../../components/Toast';
import { useUserServices } from '../../../services/appServices';

interface DeleteAidButtonProps {
  aidId: string;
  title: string;
  onDeleted?: () => void;
}

export const DeleteAidButton = ({ aidId, title, onDeleted }: DeleteAidButtonProps) => {
  const { t } = useTranslation();
  const { memoryAids } = useUserServices();
  const [step, setStep] = useState<'idle' | 'asking' | 'confirmed'>('idle');

  const deleteAid = () => {
    memoryAids.deleteAid(aidId);
    showToast({ message: t('memoryAid.delete.done') });
    onDeleted?.();
  };

  return (
    <>
      <IconButton
        icon={Trash2}
        label={t('memoryAid.delete.label')}
        onPress={() => setStep('asking')}
      />
      <ConfirmDialog
        isVisible={step === 'asking'}
        onClose={() => setStep('idle')}
        isDestructive
        icon={Trash2}
        title={t('common.deleteTitle', { title })}
        message={t('memoryAid.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => setStep('confirmed')}
        onHidden={step === 'confirmed' ? deleteAid : undefined}
      />
    </>
  );
};
