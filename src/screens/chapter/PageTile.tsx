import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import type { Vocabulary } from '../../domain/proofreading';
import { useUploadProgress } from '../../hooks/useUploads';
import { t } from '../../i18n';
import type { ChapterPage } from '../../store/chapterPages';
import { spacing } from '../../theme';
import { ChapterPageThumbnail } from './ChapterPageThumbnail';
import { getPageTitle, getStatusPill, isPageRead } from './pagePresentation';

/** Half of the gap between two tiles. */
export const TILE_PADDING = 5;

interface PageTileProps {
  columnCount: number;
  page: ChapterPage;
  fileName?: string;
  vocabulary: Vocabulary;
  onOpenMenu: (pageId: string) => void;
}

export const PageTile = memo(
  ({ columnCount, page, fileName, vocabulary, onOpenMenu }: PageTileProps) => {
    const navigation = useNavigation();
    const uploadFraction = useUploadProgress(page.upload?.id);
    const title = getPageTitle(page);
    const status = getStatusPill(page, vocabulary, uploadFraction !== undefined);
    const openPage = () => navigation.navigate('PageReview', { pageId: page.id });
    const openMenu = () => onOpenMenu(page.id);

    return (
      <Touchable
        aria-label={[title, fileName, status.label].filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'longpress', label: t('library.optionsFor', { title }) }]}
        onAccessibilityAction={openMenu}
        onPress={isPageRead(page) ? openPage : openMenu}
        onLongPress={openMenu}
        style={[styles.tile, { width: `${100 / columnCount}%` }]}
      >
        <ChapterPageThumbnail page={page}>
          {uploadFraction !== undefined && (
            <ProgressBar
              label={t('chapter.uploadProgress')}
              fraction={uploadFraction}
              color="info"
              style={styles.progress}
            />
          )}
        </ChapterPageThumbnail>
        <AppText variant="label" numberOfLines={1} style={styles.topMargin}>
          {title}
        </AppText>
        {fileName && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {fileName}
          </AppText>
        )}
        <Pill {...status} style={styles.topMargin} />
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  tile: { paddingHorizontal: TILE_PADDING, marginBottom: spacing.lg },
  topMargin: { marginTop: 6 },
  progress: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
});
