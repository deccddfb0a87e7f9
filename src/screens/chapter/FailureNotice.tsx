import { Notice } from '../../components/Notice';
import { t } from '../../i18n';
import type { ChapterPage } from '../../store/chapterPages';
import { getFailureCause } from './pagePresentation';
import { useRetryPages } from './useRetryPages';

export const FailureNotice = ({ pages }: { pages: ChapterPage[] }) => {
  const retry = useRetryPages();
  const failedPages = pages.filter(page => page.status === 'failed');

  if (failedPages.length === 0) {
    return null;
  }
  const cause = [...new Set(failedPages.map(getFailureCause))].join(' ');
  const retryAction = {
    label: t('common.retry'),
    onPress: () => retry.mutate(failedPages.map(page => page.id)),
  };

  return (
    <Notice
      tone="error"
      message={t('chapter.failedPages', { count: failedPages.length, cause })}
      action={retry.isPending ? undefined : retryAction}
    />
  );
};
