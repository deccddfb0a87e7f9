import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { ReorderableList, type ReorderableRow } from '../../components/ReorderableList';
import { Ellipsis } from '../../components/singlePathIcons';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { Vocabulary } from '../../domain/proofreading';
import { useBookVocabulary } from '../../hooks/useBookVocabulary';
import { useChapterOutline } from '../../hooks/useOutline';
import { t } from '../../i18n';
import type { SignedInScreenProps } from '../../navigation/routes';
import { useLeaveWhenDeleted } from '../../navigation/useLeaveWhenDeleted';
import { useUserServices } from '../../services/appServices';
import type { ChapterPage } from '../../store/chapterPages';
import { spacing } from '../../theme';
import { ChapterPageThumbnail } from './ChapterPageThumbnail';
import { PageMenu } from './PageMenu';
import { getPageTitle, getStatusPill } from './pagePresentation';

interface PageRowProps extends ReorderableRow<ChapterPage> {
  vocabulary: Vocabulary;
}

const PageRow = ({ item: page, dragHandle, moveActions, vocabulary }: PageRowProps) => {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const title = getPageTitle(page);

  return (
    <Card style={styles.card}>
      {dragHandle}
      <ChapterPageThumbnail page={page} style={styles.thumbnail} />
      <View style={styles.texts}>
        <AppText variant="subheading">{title}</AppText>
        {page.fileName && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {page.fileName}
          </AppText>
        )}
        <Pill {...getStatusPill(page, vocabulary)} />
      </View>
      <IconButton
        icon={Ellipsis}
        color="textSecondary"
        label={t('library.optionsFor', { title })}
        onPress={() => setIsMenuVisible(true)}
      />
      <PageMenu
        isVisible={isMenuVisible}
        page={page}
        moveActions={moveActions}
        onClose={() => setIsMenuVisible(false)}
      />
    </Card>
  );
};

export const ReorderPagesScreen = ({ navigation, route }: SignedInScreenProps<'ReorderPages'>) => {
  const { pages } = useUserServices();
  const outline = useChapterOutline(route.params.chapterId);
  const vocabulary = useBookVocabulary(outline?.chapter.bookId ?? '');
  useLeaveWhenDeleted(!outline?.pages.length);

  return (
    <Screen header={<TitleBar title={t('chapter.organisePages')} subtitle={t('book.dragHint')} />}>
      <ReorderableList
        initialRowCount={7}
        items={outline?.pages ?? []}
        getId={page => page.id}
        getTitle={page => getPageTitle(page)}
        renderRow={row => <PageRow {...row} vocabulary={vocabulary} />}
        onReorder={pages.reorderPages}
      />
      <ActionBar>
        <Button label={t('common.done')} onPress={navigation.goBack} style={styles.button} />
      </ActionBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.xs },
  thumbnail: { width: 60, marginVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs, paddingLeft: spacing.md, paddingVertical: spacing.sm },
  button: { flex: 1 },
});
