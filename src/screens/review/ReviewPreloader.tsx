import { useLoadDetails } from '../../hooks/useRecords';
import { useDueItems } from '../../hooks/useReview';
import { INITIAL_CARD_COUNT, MAX_LISTED_ITEM_COUNT } from './dueListLimits';

/** Loads the prompts that the Review tab shows first. */
export const ReviewPreloader = () => {
  const itemIds = [...useDueItems().itemsByChapterId.values()]
    .slice(0, INITIAL_CARD_COUNT)
    .flatMap(items => items.slice(0, MAX_LISTED_ITEM_COUNT))
    .map(({ item }) => item.id);
  useLoadDetails('practiceItems', itemIds);
  return null;
};
