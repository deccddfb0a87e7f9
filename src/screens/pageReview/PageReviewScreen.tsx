import { usePreventRemove } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Preload } from '../../components/Preload';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { findNextPageToReview } from '../../domain/proofreading';
import { useChapterPages } from '../../hooks/useLibrary';
import { useRecord } from '../../hooks/useRecords';
import { useUploads } from '../../hooks/useUploads';
import { t } from '../../i18n';
import type { SignedInScreenProps } from '../../navigation/routes';
import { CleanPagesView } from './CleanPagesView';
import { PagePreloader } from './PagePreloader';
import { PageView } from './PageView';
import { ReviewSummary } from './ReviewSummary';
import { useApproval, type SeenPage } from './useApproval';

type ViewName = 'page' | 'cleanPages' | 'summary';

/** Takes the learner through a chapter's pages that need review, starting at `pageId`. */
export const PageReviewScreen = ({ route, navigation }: SignedInScreenProps<'PageReview'>) => {
  const { pageId, matchStart, matchEnd } = route.params;
  const storedPage = useRecord('pages', pageId);
  const upload = useUploads().find(({ id }) => id === pageId);
  const chapter = useRecord('chapters', (storedPage ?? upload)?.chapterId);
  const chapterPages = useChapterPages(chapter?.id ?? '');
  const page = chapterPages.find(({ id }) => id === pageId);

  const [viewName, setViewName] = useState<ViewName>('page');
  usePreventRemove(viewName === 'cleanPages' && page !== undefined, () => setViewName('page'));

  const openPage = (id: string) => {
    setViewName('page');
    navigation.setParams({ pageId: id, matchStart: undefined, matchEnd: undefined });
  };

  const { approvePages, approvedPageIds, isApprovalLocked } = useApproval(id => {
    if (navigation.isFocused()) {
      openPage(id);
    }
  });

  if (!page || !chapter) {
    return (
      <Screen background="flat" header={<TitleBar />}>
        <EmptyState
          icon={FileX}
          title={t('pageReview.deleted.title')}
          message={t('pageReview.deleted.message')}
        >
          <Button label={t('common.back')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const approveAndContinue = (seenPages: SeenPage[], message: string) => {
    approvePages(seenPages, message);
    const remainingPages = chapterPages.map(other =>
      seenPages.some(seen => seen.page.id === other.id)
        ? { ...other, status: 'approved' as const }
        : other,
    );
    const followingPage =
      findNextPageToReview(remainingPages, pageId) ??
      remainingPages.find(other => other.status === 'needs_review');
    if (followingPage) {
      openPage(followingPage.id);
    } else {
      setViewName('summary');
    }
  };

  if (viewName === 'summary') {
    return <ReviewSummary chapter={chapter} chapterPages={chapterPages} onOpenPage={openPage} />;
  }
  if (viewName === 'cleanPages') {
    return (
      <CleanPagesView
        bookId={chapter.bookId}
        chapterPages={chapterPages}
        onOpenPage={openPage}
        onApprove={approveAndContinue}
      />
    );
  }

  const pagesToReview = chapterPages.filter(({ status }) => status === 'needs_review');
  const approvedCount = chapterPages.filter(
    ({ id, status }) => status === 'approved' && approvedPageIds.includes(id),
  ).length;
  const total = approvedCount + pagesToReview.length;
  const subtitle =
    page.status === 'needs_review' && total > 1
      ? t('pageReview.position', {
          position: approvedCount + pagesToReview.indexOf(page) + 1,
          total,
        })
      : chapter.title;
  const hasMatch = matchStart !== undefined && matchEnd !== undefined;
  const nextPage = findNextPageToReview(chapterPages, pageId);

  return (
    <>
      <PageView
        key={pageId}
        page={page}
        bookId={chapter.bookId}
        chapterPages={chapterPages}
        subtitle={subtitle}
        initialSelection={hasMatch ? { start: matchStart, end: matchEnd } : null}
        isApprovalLocked={isApprovalLocked}
        onApprove={approveAndContinue}
        onNextPage={nextPage && (() => openPage(nextPage.id))}
        onOpenCleanPages={() => setViewName('cleanPages')}
      />
      <Preload>{nextPage && <PagePreloader page={nextPage} />}</Preload>
    </>
  );
};
