import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useRef } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { SectionHeader } from '../../components/SectionHeader';
import { useToastClearance } from '../../components/Toast';
import { t } from '../../i18n';
import { useTabBarInset } from '../../navigation/FloatingTabBar';
import type { BookOutline } from '../../store/libraryOutline';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { BookCard } from './BookCard';
import { ContinueCheckingCard } from './ContinueCheckingCard';
import { SyncFailureNotice } from './SyncFailureNotice';

/** Enough cards to fill a phone; the list renders the rest as they come near. */
const INITIAL_CARD_COUNT = 5;

interface BookListProps {
  outlines: BookOutline[];
  onAddBook: () => void;
}

export const BookList = ({ outlines, onAddBook }: BookListProps) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const importButtonBottom = useTabBarInset() + spacing.md;
  const listRef = useRef<FlatList<BookOutline>>(null);
  useScrollToTop(listRef);
  useToastClearance(importButtonBottom + sizes.button);

  const header = (
    <View style={styles.header}>
      <SyncFailureNotice />
      <ContinueCheckingCard outlines={outlines} />
      <SectionHeader title={t('library.yourBooks')}>
        <Chip icon={Plus} label={t('library.addBook')} onPress={onAddBook} />
      </SectionHeader>
    </View>
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={outlines}
        keyExtractor={outline => outline.book.id}
        renderItem={({ item }) => <BookCard outline={item} />}
        initialNumToRender={INITIAL_CARD_COUNT}
        maxToRenderPerBatch={INITIAL_CARD_COUNT}
        windowSize={5}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: importButtonBottom + sizes.button + spacing.md },
        ]}
      />
      <Button
        variant="accent"
        icon={ScanText}
        label={t('common.import')}
        onPress={() => navigation.navigate('Import')}
        style={[styles.importButton, { bottom: importButtonBottom }]}
      />
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md },
  importButton: {
    position: 'absolute',
    right: spacing.lg,
    paddingHorizontal: 20,
    borderRadius: radii.round,
    boxShadow: `0 6px 16px ${colors.shadowStrong}`,
  },
}));
