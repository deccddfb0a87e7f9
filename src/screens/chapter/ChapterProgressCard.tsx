import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getApprovalLabel } from '../../components/ApprovalProgress';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { listActiveImports, type ImportProgress } from '../../domain/pages/importProgress';
import { countPages } from '../../domain/pages/pageCounts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfflineReadiness } from '../../hooks/useOfflineReadiness';
import { t } from '../../i18n';
import { useUserServices } from '../../services/appServices';
import type { ChapterPage } from '../../store/chapterPages';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { CancelImportButton } from './CancelImportButton';

const OfflineReadiness = ({ chapterId }: { chapterId: string }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { isReady, ...counts } = useOfflineReadiness(chapterId);
  const Icon = isReady ? CloudCheck : CloudDownload;
  const pendingLabel = t(isOnline ? 'chapter.savingOffline' : 'chapter.partlyOffline', counts);

  return (
    <View style={styles.row}>
      <Icon size={16} color={isReady ? colors.success : colors.textSecondary} />
      <AppText variant="caption" color="textSecondary" style={styles.fill}>
        {isReady ? t('chapter.readyOffline') : pendingLabel}
      </AppText>
    </View>
  );
};

const ImportRow = ({
  importId,
  pageCount,
  uploadingCount,
  unreadCount,
  readCount,
  fraction,
}: ImportProgress) => {
  const styles = useStyles();
  const { pages } = useUserServices();
  const isOnline = useIsOnline();
  const activity =
    uploadingCount > 0
      ? t('chapter.importUploading', { count: uploadingCount })
      : t('chapter.importReading', { count: unreadCount });

  return (
    <View style={[styles.row, styles.importRow]}>
      <View style={[styles.fill, styles.importStatus]}>
        <View style={styles.labels}>
          <AppText variant="label">{isOnline ? activity : t('chapter.importWaiting')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('chapter.importDoneCount', { doneCount: readCount, pageCount })}
          </AppText>
        </View>
        <ProgressBar label={t('chapter.importProgress')} fraction={fraction} color="info" />
      </View>
      <CancelImportButton
        message={t('chapter.cancelImportMessage', { count: unreadCount })}
        onConfirm={() => pages.cancelImport(importId)}
      />
    </View>
  );
};

interface ChapterProgressCardProps {
  chapterId: string;
  pages: ChapterPage[];
}

export const ChapterProgressCard = ({ chapterId, pages }: ChapterProgressCardProps) => {
  const styles = useStyles();
  const counts = countPages(pages);
  const approvalLabel = getApprovalLabel(counts);
  const activeImports = listActiveImports(pages);

  return (
    <Card style={styles.card}>
      <AppText variant="subheading">{approvalLabel}</AppText>
      <ProgressBar label={approvalLabel} fraction={counts.approvedCount / counts.pageCount} />
      {counts.needsReviewCount > 0 && activeImports.length === 0 && (
        <OfflineReadiness chapterId={chapterId} />
      )}
      {activeImports.map(progress => (
        <ImportRow key={progress.importId} {...progress} />
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  importRow: {
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  importStatus: { gap: spacing.sm, marginRight: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
