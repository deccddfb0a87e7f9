import { useTranslation } from 'react-i18next';

import { DeleteButton } from '../../../components/DeleteButton';
import { useChildRecords } from '../../../hooks/useRecords';
import { useUserServices } from '../../../services/appServices';

export const DeleteItemButton = ({ itemId }: { itemId: string }) => {
  const { t } = useTranslation();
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
