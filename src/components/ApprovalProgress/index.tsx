import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PageCounts } from '../../domain/pages/pageCounts';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Pill } from '../Pill';
import { ProgressBar } from '../ProgressBar';

export const getApprovalLabel = ({ pageCount, approvedCount }: PageCounts): string => {
  if (pageCount === 0) {
    return t('library.noPages');
  }
  return approvedCount === pageCount
    ? t('library.allApproved', { count: pageCount })
    : t('library.someApproved', { count: pageCount, approvedCount });
};

interface ApprovalProgressProps {
  counts: PageCounts;
  /** Further pills. */
  children?: ReactNode;
}

/** How many pages of a book or chapter are approved, and how many wait to be checked. */
export const ApprovalProgress = ({ counts, children }: ApprovalProgressProps) => {
  const label = getApprovalLabel(counts);

  return (
    <View style={styles.progress}>
      {counts.pageCount > 0 && (
        <View aria-hidden>
          <ProgressBar label={label} fraction={counts.approvedCount / counts.pageCount} />
        </View>
      )}
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {counts.needsReviewCount > 0 && (
          <Pill tone="warning" label={t('library.toCheck', { count: counts.needsReviewCount })} />
        )}
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  label: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
