import { useEffect } from 'react';

import { useDueItems } from '../../hooks/useReview';
import { useUserServices } from '../../services/appServices';
import { INITIAL_CARD_COUNT, MAX_LISTED_ITEM_COUNT } from './dueListLimits';

/** Loads the prompts that the Review tab shows first. */
export const ReviewPreloader = () => {
  const { records } = useUserServices();
  const { itemsByChapterId } = useDueItems();

  useEffect(() => {
    const itemIds = [...itemsByChapterId.values()]
      .slice(0, INITIAL_CARD_COUNT)
      .flatMap(items => items.slice(0, MAX_LISTED_ITEM_COUNT))
      .map(({ item }) => item.id);
    void records.loadDetails('practiceItems', itemIds);
  }, [records, itemsByChapterId]);

  return null;
};
