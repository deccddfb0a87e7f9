import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { getItemMode, type PracticeMode } from '../../../domain/practice/practiceRules';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { selectErrorItemIds } from '../../../store/practiceSelectors';
import { usePracticeQueue } from '../parts/usePracticeQueue';
import { ModeGrid } from './ModeGrid';

interface ErrorScopeProps {
  chapterId: string;
  pageIds: string[];
  onChooseChapter: () => void;
}

/** The modes, run on the chapter's unresolved errors. */
export const ErrorScope = ({ chapterId, pageIds, onChooseChapter }: ErrorScopeProps) => {
  const navigation = useNavigation();
  const errorItemIds = selectErrorItemIds(useRecords('errorEntries'));
  const items = usePracticeQueue(chapterId, pageIds).filter(item => errorItemIds.has(item.id));

  const practiseErrors = (mode?: PracticeMode) => {
    const itemIds = items
      .filter(item => !mode || item.mode === getItemMode(mode))
      .map(item => item.id);
    const title = t('practice.picker.scopes.errors');
    navigation.navigate('PracticeSession', { itemIds, mode, title });
  };

  if (items.length === 0) {
    return (
      <EmptyState
        drawing="cards"
        icon={CircleCheck}
        title={t('practice.picker.noErrors')}
        message={t('practice.picker.noErrorsMessage')}
      >
        <Button label={t('practice.picker.practiseChapter')} onPress={onChooseChapter} />
      </EmptyState>
    );
  }
  return (
    <>
      <Button
        label={t('practice.picker.practiseErrors', { count: items.length })}
        onPress={() => practiseErrors()}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('practice.picker.errorModesHint')}
      </AppText>
      <ModeGrid errorItems={items} onStart={practiseErrors} />
    </>
  );
};
