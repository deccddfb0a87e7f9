import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { t } from '../../../i18n';
import type { ChapterPage } from '../../../store/chapterPages';
import { spacing } from '../../../theme';

interface PageChipsProps {
  pages: ChapterPage[];
  pageId: string;
  onChange: (pageId: string) => void;
}

/** Chooses one page. It scrolls to the screen's edges from inside a parent padded by `spacing.lg`. */
export const PageChips = ({ pages, pageId, onChange }: PageChipsProps) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scrollView}
    contentContainerStyle={styles.chips}
  >
    {pages.map(page => (
      <Chip
        key={page.id}
        label={t('practice.page', { label: page.displayLabel })}
        isSelected={page.id === pageId}
        onPress={() => onChange(page.id)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
