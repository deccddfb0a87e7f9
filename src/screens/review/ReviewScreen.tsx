import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { FlatList, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { layoutStyles } from '../../components/layoutStyles';
import { Preload } from '../../components/Preload';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useRecordings } from '../../hooks/useRecordings';
import { useDueItems } from '../../hooks/useReview';
import { t } from '../../i18n';
import { useTabBarInset } from '../../navigation/FloatingTabBar';
import { spacing } from '../../theme';
import { NotebookPreloader } from '../notebook/NotebookPreloader';
import { WaitingRecordingsCard } from '../practice/speaking/WaitingRecordingsCard';
import { DueChapterCard } from './DueChapterCard';
import { INITIAL_CARD_COUNT } from './dueListLimits';
import { DueSummaryCard } from './DueSummaryCard';
import { NothingDue } from './NothingDue';

export const ReviewScreen = () => {
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();
  const dueItems = useDueItems();
  const hasRecordings = useRecordings().length > 0;
  const hasDueItems = dueItems.items.length > 0;
  const notebookButton = (
    <IconButton
      icon={NotebookPen}
      label={t('notebook.title')}
      onPress={() => navigation.navigate('ErrorNotebook')}
    />
  );

  return (
    <Screen header={<TitleBar size="large" title={t('tabs.Review')} actions={notebookButton} />}>
      {!hasDueItems && !hasRecordings ? (
        <NothingDue next={dueItems.next} />
      ) : (
        <FlatList
          data={[...dueItems.itemsByChapterId]}
          keyExtractor={([chapterId]) => chapterId}
          renderItem={({ item: [chapterId, items] }) => (
            <DueChapterCard chapterId={chapterId} items={items} />
          )}
          initialNumToRender={INITIAL_CARD_COUNT}
          maxToRenderPerBatch={INITIAL_CARD_COUNT}
          windowSize={5}
          ListHeaderComponent={
            <View style={layoutStyles.stack}>
              {hasDueItems && <DueSummaryCard {...dueItems} />}
              <WaitingRecordingsCard />
            </View>
          }
          ListEmptyComponent={
            <AppText variant="caption" color="textSecondary" align="center">
              {t('review.emptyTitle')}
            </AppText>
          }
          contentContainerStyle={[
            layoutStyles.content,
            { paddingBottom: tabBarInset + spacing.lg },
          ]}
        />
      )}
      <Preload>
        <NotebookPreloader />
      </Preload>
    </Screen>
  );
};
