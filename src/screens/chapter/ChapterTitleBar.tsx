import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { memo, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { Ellipsis } from '../../components/rowIcons';
import { TitleBar } from '../../components/TitleBar';
import { useRecord } from '../../hooks/useRecords';
import { t } from '../../i18n';
import type { ChapterOutline } from '../../store/libraryOutline';
import { ChapterMenu } from '../book/ChapterMenu';
import { ChapterDueButton } from '../review/ChapterDueButton';

/** The chapter's title, due count and menu, which a change of tab leaves as they are. */
export const ChapterTitleBar = memo(({ chapter, pages }: ChapterOutline) => {
  const navigation = useNavigation();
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
  const organiseAction = {
    label: t('chapter.organisePages'),
    icon: ArrowDownUp,
    isImmediate: true,
    onPress: () => navigation.navigate('ReorderPages', { chapterId: chapter.id }),
  };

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
