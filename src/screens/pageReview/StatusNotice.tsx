import ScanText from 'lucide-react-native/icons/scan-text';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { isTextTooLong } from '../../domain/proofreading';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PageText } from '../../hooks/usePageText';
import { useRecordState } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useUserServices } from '../../services/appServices';
import type { ChapterPage } from '../../store/chapterPages';
import { spacing } from '../../theme';
import { getFailureCause } from '../chapter/pagePresentation';
import type { NewReading } from './useNewReading';
import type { Proofreader } from './useProofreader';

type NoticeContent = ComponentProps<typeof Notice>;

interface StatusNoticeProps {
  page: ChapterPage;
  proofreader: Proofreader;
  textStatus: Omit<PageText, 'text'>;
  newReading: NewReading;
}

const createError = (message: string, action?: NoticeContent['action']): NoticeContent => ({
  tone: 'error',
  icon: TriangleAlert,
  message,
  action,
});

const useTextNotice = ({
  page,
  proofreader,
  textStatus,
}: StatusNoticeProps): NoticeContent | undefined => {
  const hasStorageFailure = useRecordState(state => state.hasStorageFailure);
  const saveAgain = () => proofreader.saveText(proofreader.text);

  if (hasStorageFailure) {
    return createError(t('pageReview.notices.storageFailure'));
  }
  if (isTextTooLong(proofreader.text)) {
    return createError(getErrorMessage('page_text_too_long'));
  }
  if (textStatus.conflict) {
    return { tone: 'warning', icon: TabletSmartphone, message: t('pageReview.notices.conflict') };
  }
  if (textStatus.refusalCode) {
    const message = getErrorMessage(textStatus.refusalCode);
    return createError(message, { label: t('common.retry'), onPress: saveAgain });
  }
  if (proofreader.wasChangedElsewhere) {
    return {
      tone: 'info',
      icon: TabletSmartphone,
      message: t('pageReview.notices.changedElsewhere'),
    };
  }
  return page.status === 'failed' ? createError(getFailureCause(page)) : undefined;
};

const useReadingNotice = ({ page, newReading }: StatusNoticeProps): NoticeContent | undefined => {
  const { pages, uploads } = useUserServices();
  const isOnline = useIsOnline();
  const { retakeUpload } = newReading;

  if (retakeUpload?.failureCode) {
    const { failureCode } = retakeUpload;
    const retry = { label: t('common.retry'), onPress: () => uploads.retryUpload(retakeUpload.id) };
    const discard = {
      label: t('pageReview.actions.keepOldPhoto'),
      onPress: () => uploads.removeUpload(retakeUpload.id),
    };
    if (failureCode.startsWith('image_')) {
      const messageKey = failureCode === 'image_too_large' ? 'retakeTooLarge' : 'retakeUnreadable';
      return createError(t(`pageReview.notices.${messageKey}`), discard);
    }
    const cause = getErrorMessage(failureCode);
    return createError(t('pageReview.notices.retakeNotUploaded', { cause }), retry);
  }
  if (retakeUpload || newReading.isReading) {
    const messageKey = retakeUpload && !isOnline ? 'retakeWaiting' : 'rereading';
    return { tone: 'info', icon: ScanText, message: t(`pageReview.notices.${messageKey}`) };
  }
  if (newReading.hasFailed) {
    return createError(t('pageReview.notices.rereadFailed'), {
      label: t('common.close'),
      onPress: () => pages.updatePage(page.id, { dismissedExtractionId: page.latestExtractionId }),
    });
  }
  if (newReading.candidateId) {
    return {
      tone: 'info',
      icon: ScanText,
      message: t('pageReview.notices.candidate'),
      action: {
        label: t('pageReview.actions.compare'),
        onPress: () => newReading.setIsComparing(true),
      },
    };
  }
  return undefined;
};

/** The most urgent thing that is happening to the page, fixed above its text. */
export const StatusNotice = (props: StatusNoticeProps) => {
  const textNotice = useTextNotice(props);
  const readingNotice = useReadingNotice(props);
  const notice = textNotice ?? readingNotice;
  return notice ? <Notice {...notice} style={styles.notice} /> : null;
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
