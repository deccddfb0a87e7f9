import { deferUntilVisible } from '../../components/ModalLayer/deferUntilVisible';
import { RecordMenu } from '../../components/RecordMenu';
import { MAX_BOOK_TITLE_LENGTH } from '../../domain/library/limits';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import type { BookOutline } from '../../store/libraryOutline';

interface BookMenuProps {
  outline: BookOutline;
  isVisible: boolean;
  onClose: () => void;
}

export const BookMenu = deferUntilVisible(
  ({ outline: { book, chapters, pages }, ...menuProps }: BookMenuProps) => {
    const { library } = useUserServices();

    const describeDeletion = () => {
      if (chapters.length === 0) {
        return t('library.deleteEmptyBook');
      }
      return pages.length === 0
        ? t('library.deleteBookChapters', { count: chapters.length })
        : t('library.deleteBookContents', {
            chapters: t('library.chapterCount', { count: chapters.length }),
            pages: t('library.pageCount', { count: pages.length }),
          });
    };

    return (
      <RecordMenu
        {...menuProps}
        title={book.title}
        renaming={{
          label: t('library.editBook'),
          fieldLabel: t('library.titleLabel'),
          maxLength: MAX_BOOK_TITLE_LENGTH,
          onSubmit: title => library.updateBook(book.id, { title }),
        }}
        deletion={{
          label: t('library.deleteBook'),
          message: describeDeletion(),
          onConfirm: () => library.deleteBook(book.id),
        }}
      />
    );
  },
);
