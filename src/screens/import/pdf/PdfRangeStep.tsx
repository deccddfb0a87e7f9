import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useUserServices } from '../../../services/appServices';
import { radii, sizes, spacing } from '../../../theme';
import { CELL_GAP } from '../gridLayout';
import { useGridLayout } from '../useGridLayout';
import { PdfRangePicker } from './PdfRangePicker';
import type { PdfAccess } from './usePdfPreview';

const SKELETON_ROW_COUNT = 3;

const RangePickerSkeleton = () => {
  const { columnCount, cellWidth, cellHeight } = useGridLayout();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.fields}>
        {['first', 'last'].map(endName => (
          <View key={endName} style={styles.field}>
            <Skeleton width="45%" />
            <Skeleton height={sizes.button} radius={radii.button} />
          </View>
        ))}
      </View>
      <Skeleton width="75%" />
      <View style={styles.grid}>
        {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_, index) => (
          <Skeleton key={index} width={cellWidth} height={cellHeight} radius={radii.medium} />
        ))}
      </View>
    </SkeletonGroup>
  );
};

export const PdfRangeStep = (access: PdfAccess) => {
  const { uploads } = useUserServices();
  const outline = useQuery({
    queryKey: ['pdfOutline', access.uploadId],
    queryFn: () => uploads.getPdfOutline(access.uploadId, access.password),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (outline.data) {
    return <PdfRangePicker access={access} pageLabels={outline.data.pageLabels} />;
  }
  return outline.isFetching ? (
    <RangePickerSkeleton />
  ) : (
    <ErrorState
      title={t('import.pdf.failed')}
      message={getErrorMessage(outline.error)}
      onRetry={outline.refetch}
    />
  );
};

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    gap: 10,
    overflow: 'hidden',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1, gap: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP },
});
