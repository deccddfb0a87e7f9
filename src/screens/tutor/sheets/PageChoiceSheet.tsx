import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { deferUntilVisible } from '../../../components/ModalLayer/deferUntilVisible';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import type { ChapterPage, PageSelection } from '../../../store/chapterPages';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { ChapterPageThumbnail } from '../../chapter/ChapterPageThumbnail';

interface PageOptionProps {
  page: ChapterPage;
  isChosen: boolean;
  onToggle: () => void;
}

const PageOption = ({ page, isChosen, onToggle }: PageOptionProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const label = t('tutor.page', { label: page.displayLabel });
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChosen}
      onPress={onToggle}
      style={styles.option}
    >
      <ChapterPageThumbnail page={page} style={[styles.thumbnail, isChosen && styles.chosen]}>
        <View style={[styles.mark, isChosen && styles.chosenMark]}>
          {isChosen && <Check size={14} strokeWidth={3} color={colors.onAccent} />}
        </View>
      </ChapterPageThumbnail>
      <AppText variant="label" align="center" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
};

interface PageChoiceSheetProps {
  pages: PageSelection;
  isVisible: boolean;
  /** Receives no id when every approved page is chosen, so that later approvals count too. */
  onChoose: (pageIds: string[]) => void;
  onClose: () => void;
}

export const PageChoiceSheet = deferUntilVisible(
  ({ pages, isVisible, onChoose, onClose }: PageChoiceSheetProps) => {
    const styles = useStyles();
    const [editedIds, setEditedIds] = useState<string[]>();
    const pageIds = editedIds ?? pages.chosen.map(page => page.id);
    const isAllChosen = pageIds.length === pages.approved.length;
    const uncheckedCount = pages.all.filter(page => page.status !== 'approved').length;

    const closeSheet = () => {
      setEditedIds(undefined);
      onClose();
    };
    const togglePage = (pageId: string) =>
      setEditedIds(
        pageIds.includes(pageId) ? pageIds.filter(id => id !== pageId) : [...pageIds, pageId],
      );

    const toggleAllButton = (
      <Button
        label={t(isAllChosen ? 'tutor.pages.clear' : 'tutor.pages.selectAll')}
        variant="plain"
        size="compact"
        onPress={() => setEditedIds(isAllChosen ? [] : pages.approved.map(page => page.id))}
      />
    );
    const count = pageIds.length;
    const confirmButton = (
      <Button
        label={count > 0 ? t('tutor.pages.use', { count }) : t('tutor.pages.chooseOne')}
        disabled={count === 0}
        onPress={() => {
          onChoose(isAllChosen ? [] : pageIds);
          closeSheet();
        }}
      />
    );

    return (
      <BottomSheet
        title={t('tutor.pages.title')}
        subtitle={uncheckedCount > 0 ? t('tutor.pages.unchecked', { count: uncheckedCount }) : ''}
        actions={toggleAllButton}
        footer={confirmButton}
        isVisible={isVisible}
        onClose={closeSheet}
      >
        <View style={styles.grid}>
          {pages.approved.map(page => (
            <PageOption
              key={page.id}
              page={page}
              isChosen={pageIds.includes(page.id)}
              onToggle={() => togglePage(page.id)}
            />
          ))}
        </View>
      </BottomSheet>
    );
  },
);

const MARK_SIZE = 24;

const useStyles = createThemedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  option: { width: '33.33%', gap: 6, padding: 6 },
  thumbnail: { borderWidth: 2, borderColor: colors.border },
  chosen: { borderColor: colors.accent },
  mark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.imageOutline,
    backgroundColor: colors.onImageOverlay,
  },
  chosenMark: { backgroundColor: colors.accent },
}));
