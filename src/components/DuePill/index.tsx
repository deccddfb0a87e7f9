import { useDueItems } from '../../hooks/useReview';
import { t } from '../../i18n';
import { Pill } from '../Pill';

/** How many of the chapters' items are due for review; nothing when none is. */
export const DuePill = ({ chapterIds }: { chapterIds: string[] }) => {
  const { itemsByChapterId } = useDueItems();
  const count = chapterIds.reduce((sum, id) => sum + (itemsByChapterId.get(id)?.length ?? 0), 0);
  return count > 0 && <Pill tone="warning" label={t('review.dueCount', { count })} />;
};
