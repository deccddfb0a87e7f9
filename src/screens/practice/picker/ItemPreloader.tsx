import { useChildRecords, useLoadDetails } from '../../../hooks/useRecords';

/** Loads a chapter's prompts and passages, which every mode and the list of questions show. */
export const ItemPreloader = ({ chapterId }: { chapterId: string }) => {
  const itemIds = useChildRecords('practiceItems', chapterId).map(item => item.id);
  useLoadDetails('practiceItems', itemIds);
  return null;
};
