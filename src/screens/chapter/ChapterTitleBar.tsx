import { memo, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { Ellipsis } from '../../components/singlePathIcons';
import { TitleBar } from '../../components/TitleBar';
import { useRecord } from '../../hooks/useRecords';
import { t } from '../../i18n';
import type { ChapterOutline } from '../../store/libraryOutline';
import { ChapterMenu } from '../book/ChapterMenu';
import { ChapterDueButton } from '../review/ChapterDueButton';
import { useOrganiseAction } from './useOrganiseAction';

/** The chapter's title, due count and menu, which a change of tab leaves as they are. */
export const ChapterTitleBar = memo(({ chapter, pages }: ChapterOutline) => {
  const organiseAction = useOrganiseAction(chapter.id);
  const book = useRecord('books', chapter.bookId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const actions = (
    <>
      <ChapterDueButton chapterId={chapter.id} />
      <IconButton
        icon={Ellipsis}
        label={t('library.optionsFor', { title: chapter.title })}
        onPress={() => setIsMenuVisible(true)}
      />
    </>
  );

  return (
    <>
      <TitleBar title={chapter.title} subtitle={book?.title} actions={actions} />
      <ChapterMenu
        chapter={chapter}
        pageCount={pages.length}
        extraActions={pages.length > 0 ? [organiseAction] : []}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
});
