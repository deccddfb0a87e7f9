import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button, type ButtonVariant } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { isTextTooLong } from '../../domain/proofreading';
import { useRecordState } from '../../hooks/useRecords';
import { t } from '../../i18n';
import type { ChapterPage } from '../../store/chapterPages';
import { spacing } from '../../theme';
import { useRetryPages } from '../chapter/useRetryPages';
import type { Proofreader } from './useProofreader';

interface ReviewBarProps {
  page: ChapterPage;
  proofreader: Proofreader;
  hasConflict: boolean;
  isApprovalLocked: boolean;
  historyButtons: ReactNode;
  onApprove: () => void;
  onCheckWords: () => void;
  onEdit: () => void;
  onRetake: () => void;
  onCompareTexts: () => void;
  /** Absent when no other page needs review. */
  onNextPage: (() => void) | undefined;
}

const RetryButton = ({ pageId }: { pageId: string }) => {
  const retry = useRetryPages();
  return (
    <Button
      label={t('common.retry')}
      icon={RotateCw}
      isLoading={retry.isPending}
      onPress={() => retry.mutate([pageId])}
      style={styles.mainButton}
    />
  );
};

export const FailedUploadBar = ({ pageId }: { pageId: string }) => (
  <ActionBar>
    <RetryButton pageId={pageId} />
  </ActionBar>
);

const StatusPill = ({ page, proofreader, hasConflict }: ReviewBarProps) => {
  const { words, flaggedWords, extraction } = proofreader;
  if (page.status === 'approved') {
    return <Pill tone="success" icon={Check} label={t('pageReview.status.approved')} />;
  }
  if (hasConflict) {
    return <Pill tone="warning" label={t('pageReview.status.conflict')} />;
  }
  if (words.length === 0) {
    return <Pill label={t('pageReview.status.noText')} />;
  }
  // Without its extraction, a page still knows how many words were flagged, though not where.
  const count = extraction ? flaggedWords.length : page.flaggedWords.length;
  return (
    <Pill
      tone={count > 0 ? 'warning' : 'neutral'}
      label={t('pageReview.status.wordsToCheck', { count })}
    />
  );
};

const MainButtons = (props: ReviewBarProps) => {
  const navigation = useNavigation();
  const { page, proofreader, onNextPage } = props;
  const hasText = proofreader.words.length > 0;

  const renderMain = (label: string, onPress: () => void, variant?: ButtonVariant) => (
    <Button label={label} variant={variant} onPress={onPress} style={styles.mainButton} />
  );
  const renderApprove = (variant: 'primary' | 'secondary') => (
    <Button
      label={t(hasText ? 'pageReview.actions.approve' : 'pageReview.actions.keepAsPicture')}
      icon={hasText ? Check : undefined}
      variant={variant}
      disabled={props.isApprovalLocked || isTextTooLong(proofreader.text)}
      onPress={props.onApprove}
      style={variant === 'primary' ? styles.mainButton : styles.sideButton}
    />
  );
  const typeButton = (
    <Button
      label={t('pageReview.actions.typeText')}
      variant="secondary"
      onPress={props.onEdit}
      style={styles.sideButton}
    />
  );

  if (props.hasConflict) {
    return renderMain(t('pageReview.actions.compareTexts'), props.onCompareTexts);
  }
  if (page.status === 'failed') {
    return (
      <>
        {typeButton}
        <RetryButton pageId={page.id} />
      </>
    );
  }
  if (page.status === 'approved') {
    return onNextPage
      ? renderMain(t('pageReview.actions.nextPage'), onNextPage)
      : renderMain(t('common.done'), navigation.goBack);
  }
  if (proofreader.flaggedWords.length > 0) {
    return (
      <>
        {renderApprove('secondary')}
        {renderMain(t('pageReview.actions.checkWords'), props.onCheckWords, 'accent')}
      </>
    );
  }
  if (!hasText && page.notices.some(notice => notice === 'blank' || notice === 'blurred')) {
    return (
      <>
        {renderApprove('secondary')}
        <Button
          label={t('pageReview.actions.retake')}
          icon={Camera}
          onPress={props.onRetake}
          style={styles.mainButton}
        />
      </>
    );
  }
  return (
    <>
      {!hasText && typeButton}
      {renderApprove('primary')}
    </>
  );
};

/** The page's status, the editing tools, and the next step as the main button. */
export const ReviewBar = (props: ReviewBarProps) => {
  const hasStorageFailure = useRecordState(state => state.hasStorageFailure);
  const { canUndo, canRedo } = props.proofreader;
  const accessory = (
    <View style={styles.tools}>
      <View aria-live="polite" style={styles.status}>
        <StatusPill {...props} />
        {(canUndo || canRedo) && !hasStorageFailure && (
          <AppText variant="caption" color="textSecondary">
            {t('pageReview.status.saved')}
          </AppText>
        )}
      </View>
      {props.historyButtons}
      <IconButton icon={Pencil} label={t('pageReview.actions.edit')} onPress={props.onEdit} />
    </View>
  );
  return (
    <ActionBar accessory={accessory}>
      <MainButtons {...props} />
    </ActionBar>
  );
};

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
    marginRight: -spacing.md,
  },
  status: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  mainButton: { flexGrow: 1, flexShrink: 1 },
  sideButton: { flexShrink: 1 },
});
