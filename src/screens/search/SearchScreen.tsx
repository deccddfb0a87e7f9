import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { TextField } from '../../components/TextField';
import { TitleBar } from '../../components/TitleBar';
import { searchDocuments } from '../../domain/text/searchText';
import { useLibraryOutline } from '../../hooks/useOutline';
import { t } from '../../i18n';
import type { BookOutline } from '../../store/libraryOutline';
import { spacing } from '../../theme';
import { SearchResult, type PageLocation } from './SearchResult';
import { useSearchDocuments } from './useSearchDocuments';

const MAX_QUERY_LENGTH = 200;

const locatePages = (outlines: BookOutline[]): Map<string, PageLocation> => {
  const locations = new Map<string, PageLocation>();
  for (const { book, chapters } of outlines) {
    for (const { chapter, pages } of chapters) {
      for (const page of pages.filter(({ hasText }) => hasText)) {
        locations.set(page.id, {
          bookTitle: book.title,
          chapterTitle: chapter.title,
          pageLabel: page.displayLabel,
        });
      }
    }
  }
  return locations;
};

const SearchResults = memo(({ query }: { query: string }) => {
  const insets = useSafeAreaInsets();
  const outlines = useLibraryOutline();
  const locations = useMemo(() => locatePages(outlines), [outlines]);
  const pageIds = useMemo(() => [...locations.keys()], [locations]);
  const documents = useSearchDocuments(pageIds);
  const matches = useMemo(() => searchDocuments(documents ?? [], query), [documents, query]);

  if (query === '') {
    return (
      <EmptyState
        drawing="book"
        icon={Search}
        title={t('search.promptTitle')}
        message={t('search.promptMessage')}
        bottomInset={insets.bottom}
      />
    );
  }
  if (!documents) {
    return <SkeletonList />;
  }
  if (matches.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('search.noResultsTitle')}
        message={t('search.noResultsMessage', { query })}
        bottomInset={insets.bottom}
      />
    );
  }
  return (
    <FlatList
      // A new query starts at the top, and renders only the first rows.
      key={query}
      data={matches}
      initialNumToRender={6}
      windowSize={5}
      keyExtractor={match => match.document.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
      ListHeaderComponent={
        <AppText variant="label" color="textSecondary" aria-live="polite" style={styles.count}>
          {t('search.resultCount', { count: matches.length })}
        </AppText>
      }
      renderItem={({ item: match }) => {
        const location = locations.get(match.document.id);
        return location ? <SearchResult match={match} location={location} /> : null;
      }}
    />
  );
});

export const SearchScreen = () => {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  const searchField = (
    <TextField
      label={t('library.search')}
      placeholder={t('library.search')}
      isLabelHidden
      value={query}
      onChangeText={setQuery}
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        query !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            label={t('search.clear')}
            onPress={() => setQuery('')}
          />
        )
      }
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      returnKeyType="search"
      containerStyle={styles.field}
    />
  );

  return (
    <Screen header={<TitleBar>{searchField}</TitleBar>} showsOfflineStrip={false}>
      <SearchResults query={deferredQuery} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: { marginRight: spacing.sm, marginVertical: spacing.sm },
  list: { gap: 10, paddingHorizontal: spacing.lg },
  count: { marginTop: spacing.xs, marginLeft: spacing.xs },
});
