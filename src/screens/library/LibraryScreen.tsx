import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { TitleBar } from '../../components/TitleBar';
import { useLibraryOutline } from '../../hooks/useOutline';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useTabBarInset } from '../../navigation/FloatingTabBar';
import { useUserServices } from '../../services/appServices';
import { useReturnToInterruptedImport } from '../import/useReturnToInterruptedImport';
import { AddBookSheet } from './AddBookSheet';
import { BookList } from './BookList';
import { TabPreloader } from './TabPreloader';

/** What stands in for the list while there is no book: loading, a failed first sync, or nothing yet. */
const NoBooks = ({ onAddBook }: { onAddBook: () => void }) => {
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();
  const { sync } = useUserServices();
  const { hasSynced, errorCode } = useSyncStatus();

  if (!hasSynced) {
    return errorCode ? (
      <ErrorState
        title={t('library.loadFailed')}
        message={getErrorMessage(errorCode)}
        onRetry={() => sync.requestSync()}
        bottomInset={tabBarInset}
      />
    ) : (
      <SkeletonList hasHeader />
    );
  }
  return (
    <EmptyState
      icon={Camera}
      title={t('library.emptyTitle')}
      message={t('library.emptyMessage')}
      bottomInset={tabBarInset}
    >
      <Button
        icon={ScanText}
        label={t('common.import')}
        onPress={() => navigation.navigate('Import')}
      />
      <Button variant="plain" icon={Plus} label={t('library.addBook')} onPress={onAddBook} />
    </EmptyState>
  );
};

export const LibraryScreen = () => {
  const navigation = useNavigation();
  const outlines = useLibraryOutline();
  const [isAddingBook, setIsAddingBook] = useState(false);
  useReturnToInterruptedImport();
  const openAddBook = () => setIsAddingBook(true);
  const hasPages = outlines.some(outline => outline.pages.length > 0);

  const actions = (
    <>
      {hasPages && (
        <IconButton
          icon={Search}
          label={t('library.search')}
          onPress={() => navigation.navigate('Search')}
        />
      )}
      <IconButton
        icon={Settings}
        label={t('library.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen header={<TitleBar size="large" title={t('tabs.Library')} actions={actions} />}>
      {outlines.length > 0 ? (
        <BookList outlines={outlines} onAddBook={openAddBook} />
      ) : (
        <NoBooks onAddBook={openAddBook} />
      )}
      <AddBookSheet isVisible={isAddingBook} onClose={() => setIsAddingBook(false)} />
      <TabPreloader />
    </Screen>
  );
};
