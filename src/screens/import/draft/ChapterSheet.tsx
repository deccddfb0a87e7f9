import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { useBooks } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
import { useUserServices } from '../../../services/appServices';
import type { Book } from '../../../store/records';
import { BookChapters } from './BookChapters';
import { NewChapterForm, type NewTitles } from './NewChapterForm';

const EMPTY_TITLES: NewTitles = { book: '', chapter: '' };

interface ChapterSheetProps {
  isVisible: boolean;
  /** The book whose chapters are listed first. */
  bookId: string | undefined;
  selectedChapterId: string | undefined;
  onSelect: (chapterId: string) => void;
  onClose: () => void;
}

/** Chooses the target chapter, or creates it, along with its book if need be. */
export const ChapterSheet = ({
  isVisible,
  bookId,
  selectedChapterId,
  onSelect,
  onClose,
}: ChapterSheetProps) => {
  const { library } = useUserServices();
  const books = useBooks();
  const [toggledBookId, setToggledBookId] = useState<string | null>();
  const [openedForm, setOpenedForm] = useState<{ book?: Book } | null>(null);
  // Kept here, so that typed titles survive closing the sheet.
  const [titles, setTitles] = useState(EMPTY_TITLES);

  const form = openedForm ?? (books.length === 0 ? { book: undefined } : null);
  const expandedBookId = toggledBookId === undefined ? (bookId ?? books[0]?.id) : toggledBookId;
  const formTitle = t(form?.book ? 'import.chapter.newChapter' : 'import.chapter.newBook');

  const createChapter = (newTitles: NewTitles) => {
    const targetBookId = form?.book?.id ?? library.createBook({ title: newTitles.book });
    setTitles(EMPTY_TITLES);
    onSelect(library.createChapter(targetBookId, newTitles.chapter));
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title={form ? formTitle : t('import.chapter.label')}
      subtitle={form?.book?.title}
      onClose={onClose}
      onHidden={() => {
        setOpenedForm(null);
        setToggledBookId(undefined);
      }}
      footer={
        !form && (
          <Button
            label={t('import.chapter.newBook')}
            icon={Plus}
            variant="secondary"
            onPress={() => setOpenedForm({})}
          />
        )
      }
    >
      {form ? (
        <NewChapterForm
          hasBookField={!form.book}
          titles={titles}
          onChange={setTitles}
          onSubmit={createChapter}
        />
      ) : (
        books.map(book => (
          <BookChapters
            key={book.id}
            book={book}
            isExpanded={book.id === expandedBookId}
            selectedChapterId={selectedChapterId}
            onToggle={() => setToggledBookId(book.id === expandedBookId ? null : book.id)}
            onSelect={onSelect}
            onAddChapter={() => setOpenedForm({ book })}
          />
        ))
      )}
    </BottomSheet>
  );
};
