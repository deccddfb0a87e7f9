import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Library from 'lucide-react-native/icons/library';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionMenu } from '../../components/ActionMenu';
import { Chip } from '../../components/Chip';
import { deferUntilVisible } from '../../components/ModalLayer/deferUntilVisible';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { t } from '../../i18n';
import type { MistakeGroup } from './groupMistakes';

interface ChapterFilterProps {
  groups: MistakeGroup[];
  /** Absent for all chapters. */
  chapterId?: string;
  onChange: (chapterId: string | undefined) => void;
}

interface ChapterFilterMenuProps extends ChapterFilterProps {
  isVisible: boolean;
  onClose: () => void;
}

const ChapterFilterMenu = deferUntilVisible(
  ({ groups, chapterId, onChange, ...menuProps }: ChapterFilterMenuProps) => {
    const chapters = useRecords('chapters');
    const books = useRecords('books');

    const chapterActions = [...new Set(groups.map(group => group.chapterId))]
      .flatMap(id => chapters.get(id) ?? [])
      .map(chapter => ({
        label: chapter.title,
        description: books.get(chapter.bookId)?.title,
        icon: chapter.id === chapterId ? Check : BookOpen,
        onPress: () => onChange(chapter.id),
      }));
    const allChaptersAction = {
      label: t('notebook.allChapters'),
      icon: chapterId ? Library : Check,
      onPress: () => onChange(undefined),
    };

    return (
      <ActionMenu
        {...menuProps}
        title={t('notebook.chooseChapter')}
        actions={[allChaptersAction, ...chapterActions]}
      />
    );
  },
);

/** Chooses among the chapters that have mistakes. */
export const ChapterFilter = (props: ChapterFilterProps) => {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const label = useRecord('chapters', props.chapterId)?.title ?? t('notebook.allChapters');

  return (
    <>
      <Chip
        icon={ListFilter}
        label={label}
        accessibilityLabel={t('notebook.chapterFilter', { label })}
        onPress={() => setIsMenuVisible(true)}
        style={styles.chip}
      />
      <ChapterFilterMenu
        {...props}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-start' } });
