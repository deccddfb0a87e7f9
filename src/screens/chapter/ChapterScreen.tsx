import { PillTabs } from '../../components/PillTabs';
import { Screen } from '../../components/Screen';
import { useChapterOutline } from '../../hooks/useOutline';
import { t } from '../../i18n';
import type { SignedInScreenProps } from '../../navigation/routes';
import { useLeaveWhenDeleted } from '../../navigation/useLeaveWhenDeleted';
import { CHAPTER_TABS, type ChapterTabName } from './chapterTabs';
import { ChapterTitleBar } from './ChapterTitleBar';

const TAB_NAMES = Object.keys(CHAPTER_TABS) as ChapterTabName[];

export const ChapterScreen = ({ navigation, route }: SignedInScreenProps<'Chapter'>) => {
  const { chapterId, tab = 'pages' } = route.params;
  const outline = useChapterOutline(chapterId);
  useLeaveWhenDeleted(!outline);

  if (!outline) {
    return null;
  }
  const { Content } = CHAPTER_TABS[tab];

  return (
    <Screen header={<ChapterTitleBar {...outline} />}>
      <PillTabs
        options={TAB_NAMES.map(name => ({ value: name, label: t(CHAPTER_TABS[name].labelKey) }))}
        value={tab}
        onChange={name => navigation.setParams({ tab: name })}
      />
      <Content chapterId={chapterId} />
    </Screen>
  );
};
