import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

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

interface PageTileProps {
  page: ChapterPage;
  fileName?: string;
  vocabulary: Vocabulary;
  onOpenMenu: (pageId: string) => void;
}

export const PageTile = memo(({ page, fileName, vocabulary, onOpenMenu }: PageTileProps) => {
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
      style={styles.tile}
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
      <View>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        {fileName && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {fileName}
          </AppText>
        )}
      </View>
      <Pill {...status} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: 6 },
  progress: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
});
