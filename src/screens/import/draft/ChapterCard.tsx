import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import type { Chapter } from '../../../store/records';
import { spacing, useTheme } from '../../../theme';

interface ChapterCardProps {
  chapter: Chapter | undefined;
  onPress: () => void;
}

export const ChapterCard = ({ chapter, onPress }: ChapterCardProps) => {
  const { colors } = useTheme();
  const books = useRecords('books');
  const book = chapter && books.get(chapter.bookId);
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={BookOpen} />
      <View style={styles.texts}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {book
            ? t('import.chapter.labelWithBook', { book: book.title })
            : t('import.chapter.label')}
        </AppText>
        <AppText variant="subheading" numberOfLines={2}>
          {chapter?.title ?? t(books.size > 0 ? 'import.chapter.none' : 'import.chapter.noneYet')}
        </AppText>
      </View>
      <ChevronDown size={20} color={colors.text} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
