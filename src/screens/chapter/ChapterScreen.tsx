import { useTranslation } from 'react-i18next';

import { PillTabs } from '../../components/PillTabs';
import { Screen } from '../../components/Screen';
import { useChapterOutline } from '../../hooks/useOutline';
import type { SignedInScreenProps } from '../../navigation/routes';
import { useLeaveWhenDeleted } from '../../navigation/useLeaveWhenDeleted';
import { chapterTabs, type ChapterTabName } from './chapterTabs';
import { ChapterTitleBar } from './ChapterTitleBar';

const tabNames = Object.keys(chapterTabs) as ChapterTabName[];

export const ChapterScreen = ({ navigation, route }: SignedInScreenProps<'Chapter'>) => {
  const { chapterId, tab = 'pages' } = route.params;
  const { t } = useTranslation();
  const outline = useChapterOutline(chapterId);
  useLeaveWhenDeleted(!outline);

  if (!outline) {
    return null;
  }
  const { Content } = chapterTabs[tab];

  return (
    <Screen header={<ChapterTitleBar {...outline} />}>
      <PillTabs
        options={tabNames.map(name => ({ value: name, label: t(chapterTabs[name].labelKey) }))}
        value={tab}
        onChange={name => navigation.setParams({ tab: name })}
      />
      <Content chapterId={chapterId} />
    </Screen>
  );
};
