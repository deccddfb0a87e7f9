import ScanText from 'lucide-react-native/icons/scan-text';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { SkeletonText } from '../../components/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import type { ChapterPage } from '../../store/chapterPages';
import { spacing } from '../../theme';
import { getFailureCause } from '../chapter/pagePresentation';

/** The text pane of a page whose text is loading, being read, or waiting for its upload. */
export const PendingText = ({ page }: { page: ChapterPage }) => {
  const isOnline = useIsOnline();

  if (page.status === 'failed' && page.upload) {
    return (
      <View style={styles.pane}>
        <Notice tone="error" message={getFailureCause(page)} />
      </View>
    );
  }
  const uploadKey = isOnline ? 'uploading' : 'waiting';
  return (
    <View style={styles.pane}>
      {(page.status === 'uploading' || page.status === 'extracting') && (
        <Notice
          tone="info"
          icon={ScanText}
          message={t(`pageReview.status.${page.status === 'uploading' ? uploadKey : 'reading'}`)}
        />
      )}
      <SkeletonText />
    </View>
  );
};

const styles = StyleSheet.create({
  pane: { flex: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, overflow: 'hidden' },
});
