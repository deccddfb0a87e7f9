import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { MAX_BOOK_TITLE_LENGTH, MAX_CHAPTER_TITLE_LENGTH } from '../../../domain/library/limits';
import { t } from '../../../i18n';

export interface NewTitles {
  book: string;
  chapter: string;
}

interface NewChapterFormProps {
  hasBookField: boolean;
  titles: NewTitles;
  onChange: (titles: NewTitles) => void;
  /** Called once, with trimmed titles. */
  onSubmit: (titles: NewTitles) => void;
}

export const NewChapterForm = ({
  hasBookField,
  titles,
  onChange,
  onSubmit,
}: NewChapterFormProps) => {
  const chapterFieldRef = useRef<TextInput>(null);
  const [status, setStatus] = useState<'editing' | 'refused' | 'submitted'>('editing');
  const book = titles.book.trim();
  const chapter = titles.chapter.trim();

  // The form stays on screen while the sheet closes, so a second press must do nothing.
  const submitTitles = () => {
    if (!chapter || (hasBookField && !book)) {
      setStatus('refused');
    } else if (status !== 'submitted') {
      setStatus('submitted');
      onSubmit({ book, chapter });
    }
  };

  return (
    <>
      {hasBookField && (
        <TextField
          label={t('import.chapter.bookTitle')}
          placeholder={t('import.chapter.bookPlaceholder')}
          error={status === 'refused' && !book ? t('import.chapter.bookRequired') : null}
          value={titles.book}
          maxLength={MAX_BOOK_TITLE_LENGTH}
          autoFocus
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={text => onChange({ ...titles, book: text })}
          onSubmitEditing={() => chapterFieldRef.current?.focus()}
        />
      )}
      <TextField
        ref={chapterFieldRef}
        label={t('import.chapter.chapterTitle')}
        placeholder={t('import.chapter.chapterPlaceholder')}
        error={status === 'refused' && !chapter ? t('import.chapter.chapterRequired') : null}
        value={titles.chapter}
        maxLength={MAX_CHAPTER_TITLE_LENGTH}
        autoFocus={!hasBookField}
        returnKeyType="done"
        onChangeText={text => onChange({ ...titles, chapter: text })}
        onSubmitEditing={submitTitles}
      />
      <Button label={t('common.save')} onPress={submitTitles} />
    </>
  );
};
