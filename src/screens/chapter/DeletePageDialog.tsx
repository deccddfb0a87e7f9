import Trash2 from 'lucide-react-native/icons/trash-2';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';

interface DeletePageDialogProps {
  /** Null hides the dialog. */
  page: { id: string } | null;
  onClose: () => void;
  onDeleted?: () => void;
}

export const DeletePageDialog = ({ page, onClose, onDeleted }: DeletePageDialogProps) => {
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
