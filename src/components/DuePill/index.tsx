import { useTranslation } from 'react-i18next';

import { useDueItems } from '../../hooks/useReview';
import { Pill } from '../Pill';

/** How many of the chapters' items are due for review; nothing when none is. */
export const DuePill = ({ chapterIds }: { chapterIds: string[] }) => {
  const { t } = useTranslation();
  const { itemsByChapterId } = useDueItems();
  const count = chapterIds.reduce((sum, id) => sum + (itemsByChapterId.get(id)?.length ?? 0), 0);
  return count > 0 && <Pill tone="warning" label={t('review.dueCount', { count })} />;
};
