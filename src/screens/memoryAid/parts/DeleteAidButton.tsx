import { DeleteButton } from '../../../components/DeleteButton';
import { showToast } from '../../../components/Toast';
import { t } from '../../../i18n';
import { useUserServices } from '../../../services/appServices';

interface DeleteAidButtonProps {
  aidId: string;
  title: string;
  onDeleted?: () => void;
}

export const DeleteAidButton = ({ aidId, title, onDeleted }: DeleteAidButtonProps) => {
  const { memoryAids } = useUserServices();

  const deleteAid = () => {
    memoryAids.deleteAid(aidId);
    showToast({ message: t('memoryAid.delete.done') });
    onDeleted?.();
  };

  return (
    <DeleteButton
      label={t('memoryAid.delete.label')}
      dialogTitle={t('common.deleteTitle', { title })}
      dialogMessage={t('memoryAid.delete.message')}
      onDelete={deleteAid}
    />
  );
};
