import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Row } from '../../components/RowGroup';
import { showToast } from '../../components/Toast';
import { useChapters } from '../../hooks/useLibrary';
import { useRecord } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import { AddChapterSheet } from '../book/AddChapterSheet';

interface MovedPage {
  id: string;
  chapterId: string;
}

interface MovePageSheetProps {
  /** Null hides the sheet. */
  page: MovedPage | null;
  onClose: () => void;
}

/** Moves a page to another chapter of its book, or to a new one. */
export const MovePageSheet = ({ page, onClose }: MovePageSheetProps) => {
  const { pages } = useUserServices();
  const [isAddingChapter, setIsAddingChapter] = useState(false);
  const bookId = useRecord('chapters', page?.chapterId)?.bookId ?? '';
  const otherChapters = useChapters(bookId).filter(chapter => chapter.id !== page?.chapterId);

  const movePage = ({ id, title }: { id: string; title: string }) => {
    onClose();
    if (page) {
      pages.movePage(page.id, id);
      showToast({ message: t('chapter.pageMoved', { title }) });
    }
  };

  return (
    <>
      <BottomSheet
        isVisible={page !== null && !isAddingChapter}
        onClose={onClose}
        title={t('chapter.moveTitle')}
        subtitle={otherChapters.length === 0 ? t('chapter.noOtherChapter') : undefined}
      >
        <View>
          {otherChapters.map(chapter => (
            <Row
              key={chapter.id}
              icon={BookOpen}
              label={chapter.title}
              onPress={() => movePage(chapter)}
            />
          ))}
          <Row icon={Plus} label={t('book.addChapter')} onPress={() => setIsAddingChapter(true)} />
        </View>
      </BottomSheet>
      <AddChapterSheet
        bookId={bookId}
        isVisible={isAddingChapter}
        onClose={() => setIsAddingChapter(false)}
        onAdded={movePage}
      />
    </>
  );
};
