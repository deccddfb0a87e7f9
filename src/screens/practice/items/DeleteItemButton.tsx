import { DeleteButton } from '../../../components/DeleteButton';
import { useChildRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { useUserServices } from '../../../services/appServices';

export const DeleteItemButton = ({ itemId }: { itemId: string }) => {
  const { practice } = useUserServices();
  const attemptCount = useChildRecords('attempts', itemId).length;
  return (
    <DeleteButton
      label={t('practice.editor.delete')}
      dialogTitle={t('practice.editor.deleteTitle')}
      dialogMessage={t('practice.editor.deleteMessage', { count: attemptCount })}
      onDelete={() => practice.deleteItem(itemId)}
    />
  );
};
