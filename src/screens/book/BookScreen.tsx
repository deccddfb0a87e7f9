import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ReorderableList } from '../../components/ReorderableList';
import { Ellipsis } from '../../components/singlePathIcons';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TitleBar } from '../../components/TitleBar';
import { useBookOutline } from '../../hooks/useOutline';
import { t } from '../../i18n';
import type { SignedInScreenProps } from '../../navigation/routes';
import { useLeaveWhenDeleted } from '../../navigation/useLeaveWhenDeleted';
import { useUserServices } from '../../services/appServices';
import { spacing } from '../../theme';
import { BookMenu } from '../library/BookMenu';
import { BookSummary } from '../library/BookSummary';
import { AddChapterSheet } from './AddChapterSheet';
import { ChapterRow } from './ChapterRow';

export const BookScreen = ({ navigation, route }: SignedInScreenProps<'Book'>) => {
  const { bookId } = route.params;
  const { library } = useUserServices();
  const outline = useBookOutline(bookId);
  const [openModal, setOpenModal] = useState<'menu' | 'addChapter' | null>(null);
  const closeModal = () => setOpenModal(null);
  useLeaveWhenDeleted(!outline);

  if (!outline) {
    return null;
  }
  const { book, chapters } = outline;
  const hasChapters = chapters.length > 0;
  const menuButton = (
    <IconButton
      icon={Ellipsis}
      label={t('library.optionsFor', { title: book.title })}
      onPress={() => setOpenModal('menu')}
    />
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <Card>
        <BookSummary outline={outline} size="large" />
      </Card>
      <SectionHeader title={t('book.chapters')}>
        {chapters.length > 1 && (
          <AppText variant="caption" color="textSecondary">
            {t('book.dragHint')}
          </AppText>
        )}
      </SectionHeader>
    </View>
  );

  return (
    <Screen
      header={
        <TitleBar
          title={hasChapters ? t('book.title') : book.title}
          subtitle={hasChapters ? undefined : book.author}
          actions={menuButton}
        />
      }
    >
      {hasChapters ? (
        <ReorderableList
          items={chapters}
          initialRowCount={6}
          header={listHeader}
          getId={({ chapter }) => chapter.id}
          getTitle={({ chapter }) => chapter.title}
          renderRow={row => <ChapterRow {...row} />}
          onReorder={library.reorderChapters}
        />
      ) : (
        <EmptyState
          drawing="book"
          icon={Plus}
          title={t('book.emptyTitle')}
          message={t('book.emptyMessage')}
        />
      )}
      <ActionBar>
        <Button
          variant="secondary"
          icon={Plus}
          label={t('book.addChapter')}
          onPress={() => setOpenModal('addChapter')}
          style={styles.addButton}
        />
        <Button
          icon={ScanText}
          label={t('common.import')}
          onPress={() => navigation.navigate('Import', { bookId })}
          style={styles.importButton}
        />
      </ActionBar>
      <BookMenu outline={outline} isVisible={openModal === 'menu'} onClose={closeModal} />
      <AddChapterSheet
        bookId={bookId}
        isVisible={openModal === 'addChapter'}
        onClose={closeModal}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  addButton: { flexShrink: 1 },
  importButton: { flexGrow: 1 },
});
