import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BookCover } from '../../components/BookCover';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { deferUntilVisible } from '../../components/ModalLayer/deferUntilVisible';
import { TextField } from '../../components/TextField';
import { parseIsbn } from '../../domain/library/isbn';
import { MAX_BOOK_AUTHOR_LENGTH, MAX_BOOK_TITLE_LENGTH } from '../../domain/library/limits';
import { useCatalogEntry } from '../../hooks/queries/useCatalogEntry';
import { useMediaUri } from '../../hooks/queries/useMediaUri';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { getErrorCode } from '../../services/api';
import { useUserServices } from '../../services/appServices';
import { spacing, useTheme } from '../../theme';

interface AddBookSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

interface BookDraft {
  isbn: string;
  /** Null until typed, which lets the catalogue fill it in. */
  title: string | null;
  author: string | null;
  showsIsbnError: boolean;
  showsTitleError: boolean;
}

const EMPTY_DRAFT: BookDraft = {
  isbn: '',
  title: null,
  author: null,
  showsIsbnError: false,
  showsTitleError: false,
};
const MAX_ISBN_INPUT_LENGTH = 64;

const getLookupHintKey = (lookup: ReturnType<typeof useCatalogEntry>, isOnline: boolean) => {
  if (lookup.isSuccess) {
    return 'library.isbnFound';
  }
  if (!isOnline) {
    return 'library.isbnOffline';
  }
  if (lookup.isError) {
    return getErrorCode(lookup.error) === 'not_found'
      ? 'library.isbnNotFound'
      : 'library.isbnLookupFailed';
  }
  return lookup.isFetching ? 'library.isbnSearching' : 'library.isbnHint';
};

/** The draft outlives the sheet, so closing it by accident loses nothing. */
export const AddBookSheet = deferUntilVisible(({ isVisible, onClose }: AddBookSheetProps) => {
  const { colors } = useTheme();
  const { library } = useUserServices();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const updateDraft = (changes: Partial<BookDraft>) =>
    setDraft(current => ({ ...current, ...changes }));

  const { isbn, errorCode } = parseIsbn(draft.isbn);
  const isbnError = draft.isbn.trim() !== '' && errorCode ? getErrorMessage(errorCode) : null;
  const lookup = useCatalogEntry(isbn);
  const coverUri = useMediaUri(lookup.data?.coverUrl).data;
  const title = draft.title ?? lookup.data?.title ?? '';
  const author = draft.author ?? lookup.data?.author ?? '';
  const isTitleMissing = title.trim() === '';

  const addBook = () => {
    if (isbnError || isTitleMissing) {
      updateDraft({ showsIsbnError: true, showsTitleError: true });
      return;
    }
    library.createBook({
      title: title.trim(),
      author: author.trim() || undefined,
      isbn,
      coverUrl: lookup.data?.coverUrl,
    });
    setDraft(EMPTY_DRAFT);
    onClose();
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('library.addBook')}
      footer={<Button label={t('common.save')} onPress={addBook} />}
    >
      <TextField
        label={t('library.isbnLabel')}
        value={draft.isbn}
        hint={t(getLookupHintKey(lookup, isOnline))}
        error={draft.showsIsbnError ? isbnError : null}
        trailing={
          lookup.isFetching && (
            <ActivityIndicator aria-hidden color={colors.textSecondary} style={styles.spinner} />
          )
        }
        onChangeText={text =>
          updateDraft({ isbn: text, showsIsbnError: text.replace(/\D/g, '').length >= 13 })
        }
        onBlur={() => updateDraft({ showsIsbnError: true })}
        maxLength={MAX_ISBN_INPUT_LENGTH}
        // A 10-digit ISBN can end in X, which a number pad lacks.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <View style={styles.details}>
        <View style={styles.fields}>
          <TextField
            label={t('library.titleLabel')}
            value={title}
            error={draft.showsTitleError && isTitleMissing ? t('library.titleRequired') : null}
            onChangeText={text => updateDraft({ title: text })}
            onSubmitEditing={addBook}
            maxLength={MAX_BOOK_TITLE_LENGTH}
            autoCapitalize="words"
            returnKeyType="done"
          />
          <TextField
            label={t('library.authorLabel')}
            value={author}
            onChangeText={text => updateDraft({ author: text })}
            onSubmitEditing={addBook}
            maxLength={MAX_BOOK_AUTHOR_LENGTH}
            autoCapitalize="words"
            returnKeyType="done"
          />
        </View>
        {lookup.data && <BookCover title={title} uri={coverUri} width={84} />}
      </View>
    </BottomSheet>
  );
});

const styles = StyleSheet.create({
  spinner: { marginRight: spacing.lg },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  fields: { flex: 1, gap: spacing.md },
});
