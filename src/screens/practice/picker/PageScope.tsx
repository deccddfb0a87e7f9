import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Row, RowGroup } from '../../../components/RowGroup';
import { getItemMode, type PracticeMode } from '../../../domain/practice/practiceRules';
import { t } from '../../../i18n';
import type { ChapterPage } from '../../../store/chapterPages';
import { useTheme } from '../../../theme';
import { MODE_APPEARANCES } from '../modes';
import { ModeGrid } from './ModeGrid';
import { useStartPractice } from './useStartPractice';

/** The modes, run on `pages`. */
export const PageScope = ({ chapterId, pages }: { chapterId: string; pages: ChapterPage[] }) => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [emptyMode, setEmptyMode] = useState<PracticeMode>('typing');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { startingMode, startPractice } = useStartPractice(chapterId, mode => {
    setEmptyMode(mode);
    setIsDialogVisible(true);
  });

  const writeItem = () => {
    setIsDialogVisible(false);
    const newItem = { mode: getItemMode(emptyMode), pageId: pages[0]?.id };
    navigation.navigate('PracticeItemEditor', { chapterId, ...newItem });
  };

  return (
    <>
      <ModeGrid startingMode={startingMode} onStart={mode => startPractice(mode, pages)} />
      <RowGroup>
        <Row
          icon={SquarePen}
          label={t('practice.items.title')}
          description={t('practice.items.manage')}
          trailing={<ChevronRight size={20} color={colors.text} />}
          onPress={() => navigation.navigate('PracticeItems', { chapterId })}
        />
      </RowGroup>
      <ConfirmDialog
        isVisible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        icon={MODE_APPEARANCES[emptyMode].icon}
        title={t('practice.picker.noItems')}
        message={t('practice.picker.noItemsMessage', {
          mode: t(`practice.modes.${emptyMode}.name`),
        })}
        confirmLabel={t('practice.items.write')}
        onConfirm={writeItem}
      />
    </>
  );
};
