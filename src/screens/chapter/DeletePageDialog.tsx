import Trash2 from 'lucide-react-native/icons/trash-2';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import type { ChapterPage } from '../../store/chapterPages';
import { hasPageNumber } from './pagePresentation';

interface DeletePageDialogProps {
  /** Null hides the dialog. */
  page: ChapterPage | null;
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
      title={
        page && hasPageNumber(page)
          ? t('chapter.deletePageTitle', { label: page.displayLabel })
          : t('chapter.deleteNewPageTitle')
      }
      message={t('chapter.deletePageMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={deletePage}
    />
  );
};
