import { deferUntilVisible } from '../../components/ModalLayer/deferUntilVisible';
import type { MenuAction } from '../../components/ActionMenu';
import { RecordMenu } from '../../components/RecordMenu';
import { MAX_CHAPTER_TITLE_LENGTH } from '../../domain/library/limits';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import type { Chapter } from '../../store/records';

interface ChapterMenuProps {
  chapter: Chapter;
  pageCount: number;
  extraActions: MenuAction[];
  isVisible: boolean;
  onClose: () => void;
}

export const ChapterMenu = deferUntilVisible(
  ({ chapter, pageCount, ...menuProps }: ChapterMenuProps) => {
    const { library } = useUserServices();
    const pages = t('library.pageCount', { count: pageCount });

    return (
      <RecordMenu
        {...menuProps}
        title={chapter.title}
        renaming={{
          label: t('book.renameChapter'),
          fieldLabel: t('book.chapterTitleLabel'),
          maxLength: MAX_CHAPTER_TITLE_LENGTH,
          onSubmit: title => library.renameChapter(chapter.id, title),
        }}
        deletion={{
          label: t('book.deleteChapter'),
          message:
            pageCount === 0
              ? t('book.deleteEmptyChapter')
              : t('book.deleteChapterContents', { pages }),
          onConfirm: () => library.deleteChapter(chapter.id),
        }}
      />
    );
  },
);
