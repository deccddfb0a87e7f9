import { TitleSheet } from '../../components/TitleSheet';
import { MAX_CHAPTER_TITLE_LENGTH } from '../../domain/library/limits';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';

interface AddChapterSheetProps {
  bookId: string;
  isVisible: boolean;
  onClose: () => void;
  onAdded?: (chapter: { id: string; title: string }) => void;
}

export const AddChapterSheet = ({ bookId, onAdded, ...sheetProps }: AddChapterSheetProps) => {
  const { library } = useUserServices();

  const addChapter = (title: string) => {
    const id = library.createChapter(bookId, title);
    onAdded?.({ id, title });
  };

  return (
    <TitleSheet
      {...sheetProps}
      title={t('book.addChapter')}
      label={t('book.chapterTitleLabel')}
      placeholder={t('book.chapterTitlePlaceholder')}
      maxLength={MAX_CHAPTER_TITLE_LENGTH}
      submitLabel={t('common.save')}
      onSubmit={addChapter}
    />
  );
};
