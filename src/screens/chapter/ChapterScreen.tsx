import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { PillTabs } from '../../components/PillTabs';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useChapterOutline } from '../../hooks/useOutline';
import { useRecord } from '../../hooks/useRecords';
import type { SignedInScreenProps } from '../../navigation/routes';
import { useLeaveWhenDeleted } from '../../navigation/useLeaveWhenDeleted';
import { ChapterMenu } from '../book/ChapterMenu';
import { ChapterDueButton } from '../review/ChapterDueButton';
import { chapterTabs, type ChapterTabName } from './chapterTabs';

const tabNames = Object.keys(chapterTabs) as ChapterTabName[];

export const ChapterScreen = ({ navigation, route }: SignedInScreenProps<'Chapter'>) => {
  const { chapterId, tab = 'pages' } = route.params;
  const { t } = useTranslation();
  const outline = useChapterOutline(chapterId);
  const book = useRecord('books', outline?.chapter.bookId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  useLeaveWhenDeleted(!outline);

  if (!outline) {
    return null;
  }
  const { chapter, pages } = outline;
  const { Content } = chapterTabs[tab];
  const actions = (
    <>
      <ChapterDueButton chapterId={chapterId} />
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
    onPress: () => navigation.navigate('ReorderPages', { chapterId }),
  };

  return (
    <Screen header={<TitleBar title={chapter.title} subtitle={book?.title} actions={actions} />}>
      <PillTabs
        options={tabNames.map(name => ({ value: name, label: t(chapterTabs[name].labelKey) }))}
        value={tab}
        onChange={name => navigation.setParams({ tab: name })}
      />
      <Content chapterId={chapterId} />
      <ChapterMenu
        chapter={chapter}
        pageCount={pages.length}
        extraActions={pages.length > 0 ? [organiseAction] : []}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
};
