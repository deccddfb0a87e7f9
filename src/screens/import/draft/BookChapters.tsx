import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useChapters } from '../../../hooks/useLibrary';
import { t } from '../../../i18n';
import type { Book } from '../../../store/records';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';

interface BookChaptersProps {
  book: Book;
  isExpanded: boolean;
  selectedChapterId: string | undefined;
  onToggle: () => void;
  onSelect: (chapterId: string) => void;
  onAddChapter: () => void;
}

export const BookChapters = ({
  book,
  isExpanded,
  selectedChapterId,
  onToggle,
  onSelect,
  onAddChapter,
}: BookChaptersProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const chapters = useChapters(book.id);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <View style={styles.book}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.row}>
        <View style={styles.label}>
          <AppText variant="subheading" numberOfLines={2}>
            {book.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('import.chapter.count', { count: chapters.length })}
          </AppText>
        </View>
        <Chevron size={20} color={colors.textSecondary} />
      </Touchable>
      {isExpanded && (
        <>
          {chapters.map(({ id, title }) => (
            <Touchable
              key={id}
              role="radio"
              aria-checked={id === selectedChapterId}
              onPress={() => onSelect(id)}
              style={[styles.row, styles.chapter, id === selectedChapterId && styles.selected]}
            >
              <AppText numberOfLines={2} style={styles.label}>
                {title}
              </AppText>
              {id === selectedChapterId && <Check size={20} color={colors.text} />}
            </Touchable>
          ))}
          <Touchable onPress={onAddChapter} style={styles.row}>
            <Plus size={18} color={colors.text} />
            <AppText variant="label">{t('import.chapter.newChapter')}</AppText>
          </Touchable>
        </>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  book: {
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSubtle,
  },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  chapter: { backgroundColor: colors.surfaceRaised },
  selected: { backgroundColor: colors.highlight },
  label: { flex: 1 },
}));
