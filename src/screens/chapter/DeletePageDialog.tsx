import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useUserServices } from '../../services/appServices';

interface DeletePageDialogProps {
  /** Null hides the dialog. */
  page: { id: string } | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export const DeletePageDialog = ({ page, onClose, onDeleted }: DeletePageDialogProps) => {
  const { t } = useTranslation();
  const { pages } = useUserServices();

  const deletePage = () => {
    onClose();
    if (page) {
      pages.deletePage(page.id);
      onDeleted?.();
    }
  };

  return (
    <ConfirmDialog
      isVisible={page !== null}
      onClose={onClose}
      isDestructive
      icon={Trash2}
      title={t('chapter.deletePageTitle')}
      message={t('chapter.deletePageMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={deletePage}
    />
  );
};
