import { useEffect } from 'react';

import { useChildRecords } from '../../../hooks/useRecords';
import { useUserServices } from '../../../services/appServices';

/** Loads a chapter's prompts and passages, which every mode and the list of questions show. */
export const ItemPreloader = ({ chapterId }: { chapterId: string }) => {
  const { records } = useUserServices();
  const items = useChildRecords('practiceItems', chapterId);

  useEffect(() => {
    const itemIds = items.map(item => item.id);
    void records.loadDetails('practiceItems', itemIds);
  }, [records, items]);

  return null;
};
